import { readFile } from 'node:fs/promises';
import { fromBinary } from '@bufbuild/protobuf';
import { SAMPLE_RATE } from '@translator-scanner/server/transcription/transcription-engine.ts';
import { ModelProtoSchema } from 'onnx-buf';
import { writeGguf, type GgufMetadata, type GgufTensor } from '../gguf/write-gguf.ts';

const METADATA: GgufMetadata = {
  'general.architecture': 'silero_vad',
  'stt.frontend.sample_rate': SAMPLE_RATE,
  'stt.frontend.n_fft': 256,
  'stt.frontend.hop_length': 128,
  'stt.vad.frame_samples': 512,
  'stt.silero_vad.context_samples': 64,
  'stt.silero_vad.reflect_pad': 64,
  'stt.silero_vad.encoder_channels': Int32Array.of(129, 128, 64, 64, 128),
  'stt.silero_vad.encoder_strides': Int32Array.of(1, 2, 2, 1),
  'stt.silero_vad.lstm_hidden': 128,
};

/** Converts the 16 kHz network of Silero VAD v6's ONNX file to a GGUF file for transcribe.cpp. */
export async function convertSileroToGguf(onnxPath: string, outputPath: string): Promise<void> {
  const { graph } = fromBinary(ModelProtoSchema, await readFile(onnxPath));
  // The graph branches on "sample rate is 16000", and each branch holds its weights as named constants.
  const branch = graph?.node.flatMap(({ attribute }) => attribute).find(({ name }) => name === 'then_branch')?.g;
  if (!branch) throw new Error(`${onnxPath} has no "then_branch" graph; expected Silero VAD v6`);
  const tensors = branch.node
    .flatMap(({ attribute }) => attribute[0]?.t ?? [])
    .filter(({ name }) => /^(stft|encoder|decoder)\./.test(name))
    .map(({ name, dims, rawData }): GgufTensor => ({
      name: name
        .replace('stft.forward_basis_buffer', 'frontend.stft_basis')
        .replace(/encoder\.(\d)\.reparam_conv/, 'enc.$1.conv')
        .replace('decoder.rnn', 'lstm')
        .replace('decoder.decoder.2', 'head'),
      shape: dims.map(Number).filter((size) => size > 1 || dims.length === 1),
      type: 'F32',
      readValues: () => rawData,
    }));
  await writeGguf(outputPath, METADATA, tensors);
}
