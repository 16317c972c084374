import type { Printer, Printout } from './printer';

export default function createLocalPrinter(): Printer & {
  printed: Printout[];
} {
  const printed: Printout[] = [];
  return {
    printed,
    async print(printout) {
      printed.push(printout);
    },
  };
}
