/** A company's owner, two trucks of 1,000 cu ft, and a foreman, a driver and a helper. */
export async function smallFirm({ owner, hire }) {
  const addTruck = (name) => owner.call('createTruck', { body: { name, capacityCuFt: 1000 } });
  return {
    owner,
    hire,
    ten: await addTruck('Truck 10'),
    two: await addTruck('Truck 2'),
    foreman: await hire('foreman', { name: 'Fay Foreman' }),
    driver: await hire('driver', { name: 'Dan Driver' }),
    helper: await hire('helper', { name: 'Hal Helper' }),
  };
}
