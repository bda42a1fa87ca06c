const URL_CREDENTIALS = /(?<=:\/\/)[^\s/]*@/g;
/** Extends to the last separator before a colon or a line break, because directory names may contain spaces. */
const ABSOLUTE_DIRECTORY = /(?<![\w.:/\\\]-])(?:file:\/\/\/?)?(?:[a-z]:)?[\\/][^\n:]*[\\/]/gi;

/** Removes local directories and URL credentials from a diagnostic message that is sent to a client. */
export function redactMessage(message: string): string {
  return message.replace(URL_CREDENTIALS, '').replace(ABSOLUTE_DIRECTORY, '');
}
