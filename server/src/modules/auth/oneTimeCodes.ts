import {randomInt} from 'node:crypto';

import {
  formatOneTimeCode,
  ONE_TIME_CODE_ALPHABET,
  ONE_TIME_CODE_LENGTH,
} from '@dueback/domain/access/oneTimeCode';
import {type ApiError, createInputError} from '@dueback/domain/api/errors';

import {hashText} from '../../secrets';

/** The hash covers `email`, so a code works only for the address that received it. */
export function hashOneTimeCode(email: string, code: string): string {
  return hashText(`${email} ${code}`);
}

export function generateOneTimeCode(email: string): {
  formattedCode: string;
  codeHash: string;
} {
  const code = Array.from({length: ONE_TIME_CODE_LENGTH}, () =>
    ONE_TIME_CODE_ALPHABET.charAt(randomInt(ONE_TIME_CODE_ALPHABET.length)),
  ).join('');
  return {
    formattedCode: formatOneTimeCode(code),
    codeHash: hashOneTimeCode(email, code),
  };
}

export function createInvalidCodeError(): ApiError {
  return createInputError(
    'code',
    'This code is wrong, has expired or was sent to another address.',
  );
}
