import { BLOCK_BYTE_LENGTH, compileKernels, type Kernels } from './kernels';

// Room for 16 million float32 weights. Pages that are never written cost no memory.
const PAGE_COUNT = 1024;

/** WebAssembly memory, with the kernels that operate on it. */
export class Heap {
  private usedByteLength = 0;

  private constructor(
    private readonly memory: WebAssembly.Memory,
    readonly kernels: Kernels,
  ) {}

  static async create(): Promise<Heap> {
    const memory = new WebAssembly.Memory({ initial: PAGE_COUNT, maximum: PAGE_COUNT });
    return new Heap(memory, await compileKernels(memory));
  }

  allocateVector(length: number): Vector {
    const address = this.usedByteLength;
    const values = new Float32Array(this.memory.buffer, address, length);
    if (values.byteLength % BLOCK_BYTE_LENGTH !== 0) {
      throw new RangeError(`length ${length} does not fill whole ${BLOCK_BYTE_LENGTH}-byte blocks`);
    }
    this.usedByteLength += values.byteLength;
    return new Vector(this.kernels, values);
  }
}

export class Vector {
  readonly address: number;
  readonly byteLength: number;

  constructor(
    private readonly kernels: Kernels,
    readonly values: Float32Array,
  ) {
    this.address = values.byteOffset;
    this.byteLength = values.byteLength;
  }

  clear(): void {
    this.values.fill(0);
  }

  addScaled(source: Vector, factor: number): void {
    this.kernels.addScaled(this.address, source.address, this.byteLength, factor);
  }

  computeDotProduct(other: Vector): number {
    return this.kernels.computeDotProduct(this.address, other.address, this.byteLength);
  }
}
