import { randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import { office } from './officeClient';
import { readFeed } from './readFeed';
import { jsonLine, tell } from './terminal';

export async function printFeed(options: { after?: string; follow?: boolean }): Promise<void> {
  const { after, follow } = options;
  const onOutage = (error: Error): void => tell('note', `${error.message} Waiting for it…`);
  for await (const events of readFeed(office(), { after, follow, onOutage })) {
    const lines = events.map((event) => `${jsonLine(event)}\n`).join('');
    await new Promise((resolve) => process.stdout.write(lines, resolve));
  }
}

export async function say(thread: string, text: string, options: { name: string }): Promise<void> {
  const path = `/office/threads/${encodeURIComponent(thread)}/messages`;
  const message = { text, clientId: randomUUID(), senderName: options.name };
  console.log(jsonLine(await office().json(path, message)));
}

export async function setPassword(employee: string): Promise<void> {
  const path = `/office/employees/${encodeURIComponent(employee)}/password`;
  await office().json(path, { password: await askForPassword() });
  console.log(`The password of ${employee} is set, and their sessions have ended.`);
}

async function askForPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await readText(process.stdin)).replace(/\r?\n$/, '');
  const { default: prompt } = await import('@inquirer/password');
  const password = await prompt({ message: 'New password:', mask: true });
  if (password === (await prompt({ message: 'Once more:', mask: true }))) return password;
  throw new Error('The two passwords differ. Nothing was changed.');
}
