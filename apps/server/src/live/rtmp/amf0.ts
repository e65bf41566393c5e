import { RtmpError } from './rtmp-error';

/** A value in AMF0, the encoding of RTMP's commands. */
export type AmfValue = number | boolean | string | null | AmfValue[] | AmfObject;
interface AmfObject {
  [name: string]: AmfValue;
}

const MARKER = {
  number: 0,
  boolean: 1,
  string: 2,
  object: 3,
  null: 5,
  undefined: 6,
  ecmaArray: 8,
  objectEnd: 9,
  strictArray: 10,
};

const MAX_DEPTH = 8;
const MAX_BYTES = 16 * 1024;

export function decodeAmf(bytes: Buffer): AmfValue[] {
  if (bytes.length > MAX_BYTES) throw new RtmpError('A command is too long');
  let offset = 0;

  function take(length: number): Buffer {
    if (offset + length > bytes.length) throw new RtmpError('A command is cut short');
    offset += length;
    return bytes.subarray(offset - length, offset);
  }

  function readString(): string {
    return take(take(2).readUInt16BE()).toString();
  }

  function readObject(depth: number): AmfObject {
    const entries: [string, AmfValue][] = [];
    for (let name = readString(); bytes[offset] !== MARKER.objectEnd; name = readString()) {
      entries.push([name, readValue(depth + 1)]);
    }
    take(1);
    return Object.fromEntries(entries);
  }

  function readArray(depth: number): AmfValue[] {
    const length = take(4).readUInt32BE();
    const items: AmfValue[] = [];
    while (items.length < length) items.push(readValue(depth + 1));
    return items;
  }

  function readValue(depth: number): AmfValue {
    if (depth > MAX_DEPTH) throw new RtmpError('A command is nested too deeply');
    const marker = take(1).readUInt8();
    switch (marker) {
      case MARKER.number:
        return take(8).readDoubleBE();
      case MARKER.boolean:
        return take(1).readUInt8() !== 0;
      case MARKER.string:
        return readString();
      case MARKER.object:
        return readObject(depth);
      case MARKER.ecmaArray:
        take(4); // Its count is only a hint; the end marker decides.
        return readObject(depth);
      case MARKER.strictArray:
        return readArray(depth);
      case MARKER.null:
      case MARKER.undefined:
        return null;
      default:
        throw new RtmpError(`A command holds a value of unknown type ${marker}`);
    }
  }

  const values: AmfValue[] = [];
  while (offset < bytes.length) values.push(readValue(0));
  return values;
}

export function encodeAmf(values: AmfValue[]): Buffer {
  return Buffer.concat(values.flatMap(encodeValue));
}

function encodeValue(value: AmfValue): Buffer[] {
  if (value === null) return [Buffer.of(MARKER.null)];
  if (typeof value === 'boolean') return [Buffer.of(MARKER.boolean, Number(value))];
  if (typeof value === 'string') return [Buffer.of(MARKER.string), ...encodeString(value)];
  if (typeof value === 'number') {
    const double = Buffer.alloc(8);
    double.writeDoubleBE(value);
    return [Buffer.of(MARKER.number), double];
  }
  if (Array.isArray(value)) {
    return [Buffer.of(MARKER.strictArray), bigEndian(value.length, 4), encodeAmf(value)];
  }
  const fields = Object.entries(value).flatMap(([name, field]) => [
    ...encodeString(name),
    ...encodeValue(field),
  ]);
  return [Buffer.of(MARKER.object), ...fields, ...encodeString(''), Buffer.of(MARKER.objectEnd)];
}

function encodeString(value: string): Buffer[] {
  const bytes = Buffer.from(value);
  return [bigEndian(bytes.length, 2), bytes];
}

export function bigEndian(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}
