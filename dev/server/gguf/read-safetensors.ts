import { openAsBlob } from 'node:fs';

interface StoredTensor {
  /** Row-major: the last dimension is contiguous. */
  shape: number[];
  readValues(): Promise<Float32Array>;
}

type SafetensorsHeader = Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>;

const HEADER_OFFSET = 8;

/** Returns the F32 tensors of a safetensors file by name. Values are read from disk on demand. */
export async function readSafetensors(path: string): Promise<Map<string, StoredTensor>> {
  const file = await openAsBlob(path);
  const headerLength = new DataView(await file.slice(0, HEADER_OFFSET).arrayBuffer()).getBigUint64(0, true);
  const dataOffset = HEADER_OFFSET + Number(headerLength);
  const { __metadata__, ...header } = JSON.parse(
    await file.slice(HEADER_OFFSET, dataOffset).text(),
  ) as SafetensorsHeader;
  return new Map(
    Object.entries(header).map(([name, { dtype, shape, data_offsets: offsets }]) => {
      if (dtype !== 'F32') throw new Error(`Tensor "${name}" has dtype ${dtype}; expected F32`);
      const data = file.slice(dataOffset + offsets[0], dataOffset + offsets[1]);
      return [name, { shape, readValues: async () => new Float32Array(await data.arrayBuffer()) }];
    }),
  );
}
