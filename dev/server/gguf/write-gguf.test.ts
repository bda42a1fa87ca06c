import { mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gguf } from '@huggingface/gguf';
import { expect, test } from 'vitest';
import { readSafetensors } from './read-safetensors.ts';
import { writeGguf } from './write-gguf.ts';

test('converts a safetensors tensor to F32, F16 and Q8_0 GGUF tensors', async () => {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'gguf-'));
  const inputPath = join(directory.path, 'model.safetensors');
  const outputPath = join(directory.path, 'model.gguf');
  const values = Float32Array.from({ length: 64 }, (_, index) => index - 127);
  const header = JSON.stringify({ weight: { dtype: 'F32', shape: [2, 32], data_offsets: [0, values.byteLength] } });
  await writeFile(inputPath, await new Blob([BigUint64Array.of(BigInt(header.length)), header, values]).bytes());

  const tensor = (await readSafetensors(inputPath)).get('weight');
  await writeGguf(
    outputPath,
    { name: 'é', count: 3, epsilon: { float32: 0.5 }, tokens: ['a', 'b'], types: Int32Array.of(-1) },
    ['Q8_0', 'F16', 'F32'].map((type) => ({ ...tensor, name: type, type })),
  );

  const { metadata, tensorInfos, tensorDataOffset } = await gguf(outputPath, { allowLocalFile: true });
  expect(metadata).toMatchObject({ name: 'é', count: 3, epsilon: 0.5, tokens: ['a', 'b'], types: [-1] });
  expect(tensorInfos.map(({ offset }) => offset)).toEqual([0n, 96n, 224n]);
  expect(tensorInfos[0].shape).toEqual([32n, 2n]);
  const data = new DataView(Uint8Array.from(await readFile(outputPath)).buffer, Number(tensorDataOffset));
  expect([data.getFloat16(0, true), data.getInt8(3)]).toEqual([1, -126]);
  expect([data.getFloat16(98, true), data.getFloat32(228, true)]).toEqual([-126, -126]);
});
