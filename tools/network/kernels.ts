import type Binaryen from 'binaryen';

/** Float32 vector operations. Addresses and `byteLength` are multiples of 64 bytes. */
export interface Kernels {
  /** target += factor × source */
  addScaled(target: number, source: number, byteLength: number, factor: number): void;
  computeDotProduct(first: number, second: number, byteLength: number): number;
}

export const BLOCK_BYTE_LENGTH = 64;
const LANE_OFFSETS = [0, 16, 32, 48];

/** Compiles the kernels to WebAssembly over `memory`, because JavaScript has no SIMD. */
export async function compileKernels(memory: WebAssembly.Memory): Promise<Kernels> {
  const { default: binaryen } = await import('binaryen');
  const { Type } = binaryen;
  const module = new binaryen.Module();
  module.setFeatures(binaryen.Features.SIMD128);
  module.addMemoryImport('0', 'env', 'memory');
  const { local, i32, f32, f32x4, v128 } = module;

  // Indices of the parameters that both kernels share.
  const [FIRST, SECOND, BYTE_LENGTH] = [0, 1, 2];
  const sharedParameters = [Type.i32, Type.i32, Type.i32];
  const getInteger = (index: number): Binaryen.ExpressionRef => local.get(index, Type.i32);
  const loadVector = (address: number, offset: number): Binaryen.ExpressionRef =>
    v128.load(offset, 16, getInteger(address));
  const incrementLocal = (index: number, step: number): Binaryen.ExpressionRef =>
    local.set(index, i32.add(getInteger(index), i32.const(step)));
  const createLoop = (
    createStep: (offset: number) => Binaryen.ExpressionRef,
  ): Binaryen.ExpressionRef =>
    module.loop(
      'next',
      module.block(null, [
        ...LANE_OFFSETS.map(createStep),
        incrementLocal(FIRST, BLOCK_BYTE_LENGTH),
        incrementLocal(SECOND, BLOCK_BYTE_LENGTH),
        incrementLocal(BYTE_LENGTH, -BLOCK_BYTE_LENGTH),
        module.br('next', getInteger(BYTE_LENGTH)),
      ]),
    );

  const FACTOR = 3;
  module.addFunction(
    'addScaled',
    binaryen.createType([...sharedParameters, Type.f32]),
    Type.none,
    [],
    createLoop((offset) => {
      const factors = f32x4.splat(local.get(FACTOR, Type.f32));
      const product = f32x4.mul(factors, loadVector(SECOND, offset));
      return v128.store(
        offset,
        16,
        getInteger(FIRST),
        f32x4.add(loadVector(FIRST, offset), product),
      );
    }),
  );

  const SUMS = 3;
  const getSums = (): Binaryen.ExpressionRef => local.get(SUMS, Type.v128);
  const accumulation = createLoop((offset) => {
    const product = f32x4.mul(loadVector(FIRST, offset), loadVector(SECOND, offset));
    return local.set(SUMS, f32x4.add(getSums(), product));
  });
  const total = [0, 1, 2, 3]
    .map((lane) => f32x4.extract_lane(getSums(), lane))
    .reduce((sum, laneSum) => f32.add(sum, laneSum));
  module.addFunction(
    'computeDotProduct',
    binaryen.createType(sharedParameters),
    Type.f32,
    [Type.v128],
    module.block(null, [accumulation, total], Type.f32),
  );

  module.addFunctionExport('addScaled', 'addScaled');
  module.addFunctionExport('computeDotProduct', 'computeDotProduct');
  const binary = new Uint8Array(module.emitBinary());
  module.dispose();
  const { instance } = await WebAssembly.instantiate(binary, { env: { memory } });
  return instance.exports as unknown as Kernels;
}
