// A browser's reminders are answered in the page.
export {};
