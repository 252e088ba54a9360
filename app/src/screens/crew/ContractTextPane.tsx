// TO BUILD
export function ContractTextPane() {
  return null;
}
