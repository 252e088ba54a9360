interface Fleet<Truck> {
  count: number;
  truck?: Truck;
  rest?: Fleet<Truck>;
}

/**
 * The fewest trucks that hold the volume, since each needs a driver, and of those sets the one with the least
 * room to spare. Earlier trucks win a tie. Undefined if all of them together are too small.
 */
export function smallestFleet<Truck extends { capacityCuFt: number | null }>(
  trucks: readonly Truck[],
  volumeCuFt: number,
): Truck[] | undefined {
  // A subset sum: the fewest trucks for each total that is still too small.
  const short = new Map<number, Fleet<Truck>>([[0, { count: 0 }]]);
  let best: (Fleet<Truck> & { total: number }) | undefined;
  for (const truck of trucks) {
    if (!truck.capacityCuFt) continue;
    for (const [held, rest] of [...short]) {
      const fleet = { count: rest.count + 1, truck, rest, total: held + truck.capacityCuFt };
      if (best && fleet.count > best.count) continue;
      if (fleet.total >= volumeCuFt) {
        if (!best || fleet.count < best.count || fleet.total < best.total) best = fleet;
      } else if (fleet.count < (short.get(fleet.total)?.count ?? Infinity)) short.set(fleet.total, fleet);
    }
  }
  return best && trucksOf(best);
}

function trucksOf<Truck>({ truck, rest }: Fleet<Truck>): Truck[] {
  return truck && rest ? [...trucksOf(rest), truck] : [];
}
