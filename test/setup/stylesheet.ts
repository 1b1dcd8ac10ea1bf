// Replaces globals.css, which only Metro can compile.
export {};
