import { z } from 'zod';

// Zod would try to compile schemas with `new Function`, which the web app's content security policy forbids.
z.config({ jitless: true });
