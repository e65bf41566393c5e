import fc from 'fast-check';

// A failure must repeat. Set PROPERTY_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 2027) });
