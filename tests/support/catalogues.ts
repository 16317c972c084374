import de from '../../locales/de';
import en from '../../locales/en';
import es from '../../locales/es';

export default { en, de, es };
