/** The server's reason for refusing a change, without the field that it names for programs. */
export default function refusalReason(failure = ''): string {
  return failure.replace(/^[\w.]+: /, '');
}
