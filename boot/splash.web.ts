// A browser's splash is in public/index.html.
export {};
