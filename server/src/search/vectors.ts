const BYTES_PER_COMPONENT = Float32Array.BYTES_PER_ELEMENT;

export interface EncodedVector {
  /** Unit length, little-endian float32. */
  vector: Buffer;
  /** A bit string literal: 1 for each positive component. */
  signBits: string;
}

export function encodeVector(components: number[]): EncodedVector {
  const norm = Math.hypot(...components) || 1;
  const vector = Buffer.alloc(components.length * BYTES_PER_COMPONENT);
  components.forEach((component, index) =>
    vector.writeFloatLE(component / norm, index * BYTES_PER_COMPONENT),
  );
  return { vector, signBits: components.map(component => (component > 0 ? 1 : 0)).join('') };
}

/** The cosine similarity of two encoded vectors of equal length. */
export function getSimilarity(left: Buffer, right: Buffer): number {
  let sum = 0;
  for (let offset = 0; offset < left.length; offset += BYTES_PER_COMPONENT) {
    sum += left.readFloatLE(offset) * right.readFloatLE(offset);
  }
  return sum;
}
