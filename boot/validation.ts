import { config } from 'zod';

// Zod would compile validators with eval, which the web build's security policy forbids and
// Hermes only interprets. This must run before any schema is made.
config({ jitless: true });
