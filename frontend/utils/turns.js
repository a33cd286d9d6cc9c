/** Gives `inTurn(task)`, which runs async tasks one after another, whether or not they fail. */
export function createTurns() {
  let last = Promise.resolve();
  return (task) => {
    const turn = last.then(task);
    last = turn.catch(() => {});
    return turn;
  };
}
