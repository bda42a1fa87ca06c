import type { OcrManifest } from './ocr-manifest.ts';

export const DEFAULT_OCR_MANIFEST: OcrManifest = {
  name: 'PP-OCRv6 small',
  detector: {
    repository: 'PaddlePaddle/PP-OCRv6_small_det_onnx',
    revision: '28fe5895c24fd108c19eb3e8479f4ab385fbfc62',
    file: 'inference.onnx',
    byteCount: 9_880_512,
    sha256: 'd73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e',
  },
  recognizer: {
    model: {
      repository: 'PaddlePaddle/PP-OCRv6_small_rec_onnx',
      revision: 'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
      file: 'inference.onnx',
      byteCount: 21_159_378,
      sha256: '5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634',
    },
    configuration: {
      repository: 'PaddlePaddle/PP-OCRv6_small_rec_onnx',
      revision: 'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
      file: 'inference.yml',
      byteCount: 150_579,
      sha256: 'ab078671bb49f06228eadccd34f1bb501e157f7a047095ffb943ba81512c77d1',
    },
  },
  scriptRecognizers: [
    {
      script: 'Cyrl',
      model: {
        repository: 'PaddlePaddle/cyrillic_PP-OCRv5_mobile_rec_onnx',
        revision: '2cef88145434beb8afa9dd82d77d799eb1ad7b29',
        file: 'inference.onnx',
        byteCount: 8_048_799,
        sha256: '5371ee1ddaa7983cc62d0818d99e982b6804638c85e4f960d59a574094e172e5',
      },
      configuration: {
        repository: 'PaddlePaddle/cyrillic_PP-OCRv5_mobile_rec_onnx',
        revision: '2cef88145434beb8afa9dd82d77d799eb1ad7b29',
        file: 'inference.yml',
        byteCount: 6_991,
        sha256: '5c76cc91fa98410178a09f498db10050d0ec1634a660053d3005ab7be581f501',
      },
    },
    {
      script: 'Deva',
      model: {
        repository: 'PaddlePaddle/devanagari_PP-OCRv5_mobile_rec_onnx',
        revision: '251aec19e36739540d35e2cc943f6aa7503b98e5',
        file: 'inference.onnx',
        byteCount: 7_912_311,
        sha256: 'cb789212ce96c69d3e74728ae4309d179281d68cb3945d0616b67cafab41c986',
      },
      configuration: {
        repository: 'PaddlePaddle/devanagari_PP-OCRv5_mobile_rec_onnx',
        revision: '251aec19e36739540d35e2cc943f6aa7503b98e5',
        file: 'inference.yml',
        byteCount: 5_027,
        sha256: '9bd172dd26440c8ce94d1cde5d5baea6aefdc7cf3c5c8492e0beedef656d4e54',
      },
    },
    {
      script: 'Thai',
      model: {
        repository: 'PaddlePaddle/th_PP-OCRv5_mobile_rec_onnx',
        revision: '1d4adbbafb1034a2fd6618498575b81ea7b69f69',
        file: 'inference.onnx',
        byteCount: 7_891_015,
        sha256: '27618be66018f8598ac0a526a593f9f1cebf794e7eded93428e8fb016e537f5f',
      },
      configuration: {
        repository: 'PaddlePaddle/th_PP-OCRv5_mobile_rec_onnx',
        revision: '1d4adbbafb1034a2fd6618498575b81ea7b69f69',
        file: 'inference.yml',
        byteCount: 4_667,
        sha256: 'f6ba7fefc38ca1ff398ddafa75d67d16e0b3757c4e6c833adffee98a981766c9',
      },
    },
    {
      script: 'Kore',
      model: {
        repository: 'PaddlePaddle/korean_PP-OCRv5_mobile_rec_onnx',
        revision: '5c6f574b8e2230adf4287b33e736d71b9fabd28e',
        file: 'inference.onnx',
        byteCount: 13_418_787,
        sha256: '92f0b7785e64fc9090106a241cf4c1eb97472824558272751b88a2a4476d3a08',
      },
      configuration: {
        repository: 'PaddlePaddle/korean_PP-OCRv5_mobile_rec_onnx',
        revision: '5c6f574b8e2230adf4287b33e736d71b9fabd28e',
        file: 'inference.yml',
        byteCount: 96_039,
        sha256: 'f757fa1c40e99edcf27e9cce879b93eb2a51fa46f5ef39095689b8c37dd75998',
      },
    },
  ],
};
