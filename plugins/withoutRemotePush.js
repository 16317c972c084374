const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, so the app drops the push entitlement that expo-notifications adds and that
 * a free Apple account cannot sign. Plugins run last to first: list this one before that one.
 */
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    const modResults = { ...mod.modResults };
    delete modResults['aps-environment'];
    return { ...mod, modResults };
  });
