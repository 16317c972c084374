import type { Printer } from './printer';

/** expo-print would print the app's own page here, so the document gets a frame. */
const browserPrinter: Printer = {
  async print({ html }) {
    const frame = document.createElement('iframe');
    // No script runs in it. The rest lets this page open its print dialog.
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise(resolve => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => {
      setTimeout(() => frame.remove());
    });
    frame.contentWindow?.print();
  },
};

export default browserPrinter;
