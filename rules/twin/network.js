/**
 * @typedef {object} Network One hidden layer of rectifiers. Each row is a bias and then weights.
 * @property {number[][]} hidden
 * @property {number[]} output
 */

export function weigh(row, inputs) {
  let total = row[0];
  for (let index = 0; index < inputs.length; index += 1) total += row[index + 1] * inputs[index];
  return total;
}

export const hiddenValues = (network, inputs) =>
  network.hidden.map(row => Math.max(0, weigh(row, inputs)));

export const runNetwork = (network, inputs) => weigh(network.output, hiddenValues(network, inputs));

export const logistic = value => 1 / (1 + Math.exp(-value));
