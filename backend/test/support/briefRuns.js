/**
 * V8 flags for a process that uses the embedded database only briefly. Optimising its WebAssembly
 * would take as much processor time as all else that such a process does.
 */
export const BRIEF_RUN_FLAGS = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];
