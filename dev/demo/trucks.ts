import type { Demo } from './demo';

const CAPACITIES = [1700, 1700, 1400, 1100, 800, 450];

export async function addTrucks(demo: Demo): Promise<void> {
  for (const [index, capacityCuFt] of CAPACITIES.entries()) {
    demo.trucks.push(
      await demo.owner.call('createTruck', { body: { name: `Truck ${index + 1}`, capacityCuFt } }),
    );
  }
}
