/** Passphrase encryption in the age format (age-encryption.org/v1), which the `age` command also opens. */
import { createCipheriv, randomBytes, scrypt, type ScryptOptions } from 'node:crypto';
import { Readable } from 'node:stream';
import { ReadableStream as NodeStream } from 'node:stream/web';
import { promisify } from 'node:util';
import { Decrypter, Encrypter, type Recipient, Stanza } from 'age-encryption';

export const ENCRYPTED_START = 'age-encryption.org/';
/** 128 MB of memory for a moment. The library's own 18 takes twice that. */
const WORK_FACTOR = 17;

const deriveKey = promisify<string, Buffer, number, ScryptOptions, Buffer>(scrypt);

/** The format's scrypt stanza. The library would derive its key on the server's thread, which takes a second. */
const passphraseRecipient = (passphrase: string): Recipient => ({
  async wrapFileKey(fileKey) {
    const salt = randomBytes(16);
    const labelled = Buffer.concat([Buffer.from(`${ENCRYPTED_START}v1/scrypt`), salt]);
    const key = await deriveKey(passphrase, labelled, 32, { N: 2 ** WORK_FACTOR, r: 8, p: 1, maxmem: 2 ** 28 });
    const cipher = createCipheriv('chacha20-poly1305', key, Buffer.alloc(12), { authTagLength: 16 });
    const wrapped = Buffer.concat([cipher.update(fileKey), cipher.final(), cipher.getAuthTag()]);
    return [new Stanza(['scrypt', salt.toString('base64').replace(/=+$/, ''), String(WORK_FACTOR)], wrapped)];
  },
});

// Node's web streams and the browser's, which the library names, differ only in their typings.
const toReadable = (stream: ReadableStream<Uint8Array>): Readable => Readable.fromWeb(stream as unknown as NodeStream);

/** `open` is called at the first read, so that nothing is held for a file that nobody reads. */
function openOnRead(open: () => Readable): ReadableStream<Uint8Array> {
  async function* bytes(): AsyncGenerator<Uint8Array> {
    yield* open();
  }
  return NodeStream.from(bytes()) as unknown as ReadableStream<Uint8Array>;
}

export async function encrypt(open: () => Readable, passphrase: string): Promise<Readable> {
  const encrypter = new Encrypter();
  encrypter.addRecipient(passphraseRecipient(passphrase));
  return toReadable(await encrypter.encrypt(openOnRead(open)));
}

export async function decrypt(open: () => Readable, passphrase: string): Promise<Readable> {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  return toReadable(await decrypter.decrypt(openOnRead(open)));
}

export const isWrongPassphrase = (error: Error): boolean => error.message.startsWith('no identity matched');
