import { z } from 'zod';

/** Every field of a schema, at any depth, with the format of its values. */
export function fieldsOf(schema: z.ZodType, io: 'input' | 'output') {
  const fields: { name: string; format?: string }[] = [];
  function visit(node, name?: string) {
    if (name) fields.push({ name, format: node.format });
    for (const [key, inner] of Object.entries(node.properties ?? {})) visit(inner, key);
    for (const inner of [node.items ?? [], node.anyOf ?? [], node.oneOf ?? []].flat()) {
      visit(inner, name);
    }
  }
  visit(z.toJSONSchema(schema, { io, unrepresentable: 'any' }));
  return fields;
}
