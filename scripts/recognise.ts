// Reads one JSON string (a paste) per line, and answers each with a JSON array of recipients.
import { createInterface } from 'node:readline';
import { recognise } from '@huoyuan/address/recognise';

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() === '') continue;
  const paste: unknown = JSON.parse(line);
  if (typeof paste !== 'string') throw new Error(`Expected a JSON string, but got ${line}`);
  const recipients = recognise(paste).recipients.map(
    ({ name, phone, extension, province, city, district, detail }) => ({
      name,
      phone: phone && extension ? `${phone}转${extension}` : phone,
      province,
      city,
      district,
      detail,
    }),
  );
  console.log(JSON.stringify(recipients));
}
