// Who may see what, in the fewest words. It shares no code with the server. Each action returns
// the error code that the server should give, or undefined for success.
const HOUR = 3_600_000;

export class Model {
  claims = [];
  conversations = [];
  blocks = [];

  constructor({ perDay, unanswered }) {
    Object.assign(this, { perDay, unanswered });
  }

  claimsOf = (account) => this.claims.filter((claim) => claim.account === account);
  isBlocking = (account, other) =>
    this.blocks.some((block) => block.side.account === account && block.account === other);
  isWaiting = (conversation) => !conversation.sides[1].account;
  isLive = (conversation) =>
    !conversation.closed &&
    !(this.isWaiting(conversation) && Date.now() >= conversation.createdAt + 720 * HOUR);

  /** An account's sides of the conversations that it knows of. */
  sidesOf = (account) =>
    this.conversations
      .flatMap((conversation) => conversation.sides)
      .filter((side) => side.account === account && side.messages.length > 0);

  close(leaves) {
    for (const conversation of this.conversations) {
      if (conversation.sides.some(leaves)) conversation.closed = true;
    }
  }

  claim(account, plate) {
    if (account.cars.has(plate)) return 'plate_already_yours';
    if (this.claims.some((claim) => claim.plate === plate)) return 'plate_claimed';
    const claim = { account, plate };
    this.claims.push(claim);
    for (const conversation of this.conversations) {
      const [starter, holder] = conversation.sides;
      if (holder.plate !== plate || holder.account || !this.isLive(conversation)) continue;
      if (starter.account === account) {
        conversation.closed = true;
        continue;
      }
      Object.assign(holder, { account, claim, handedOver: true });
      for (const message of starter.messages) this.deliver(holder, message);
    }
  }

  release(claim) {
    this.claims = this.claims.filter((active) => active !== claim);
    this.close((side) => side.claim === claim);
  }

  deliver(side, { body, blockers }) {
    if (!side.account) return;
    const stopped =
      blockers.includes(side.account) || this.isBlocking(side.account, side.other.account);
    if (stopped) side.stopped = true;
    else side.messages.push({ body, mine: false, unread: true });
  }

  send(side, body) {
    if (!this.isLive(side.conversation)) return 'conversation_closed';
    if (this.blocks.some((block) => block.side === side)) return 'conversation_blocked';
    const answered = side.messages.some((message) => !message.mine);
    const starter = side === side.conversation.sides[0];
    if (starter && !answered && side.messages.length >= this.unanswered) return 'limit_unanswered';
    const against = this.blocks.filter((block) => block.account === side.account);
    const message = { body, mine: true, blockers: against.map((block) => block.side.account) };
    side.messages.push(message);
    this.deliver(side.other, message);
  }

  /** Returns `{ refusal }`, or `{ side }` for the live or new conversation with a plate. */
  open(account, from, plate) {
    const to = this.claims.find((claim) => claim.plate === plate);
    if (to?.account === account) return { refusal: 'own_plate' };
    const started = this.conversations.filter(({ sides }) => sides[0].account === account);
    const live = started
      .filter(this.isLive)
      .find(({ sides }) => sides[0].claim === from && sides[1].plate === plate);
    if (live) return { side: live.sides[0] };
    const today = started.filter(({ createdAt }) => createdAt > Date.now() - 24 * HOUR);
    if (today.length >= this.perDay) return { refusal: 'limit_conversations' };

    const conversation = { createdAt: Date.now() };
    const side = { conversation, account, claim: from, plate: from?.plate, messages: [] };
    side.other = {
      conversation,
      account: to?.account,
      claim: to,
      plate,
      messages: [],
      other: side,
    };
    conversation.sides = [side, side.other];
    this.conversations.push(conversation);
    return { side };
  }

  block(side) {
    const { account } = side.other;
    if (!account || account.deleted) return 'nobody_to_block';
    if (!this.blocks.some((block) => block.side === side)) this.blocks.push({ side, account });
  }

  unblock(side) {
    this.blocks = this.blocks.filter((block) => block.side !== side);
  }

  read(side) {
    for (const message of side.messages) message.unread = false;
  }

  hide(side) {
    this.read(side);
    for (const message of side.messages) message.hidden = true;
  }

  leave(account) {
    account.deleted = true;
    for (const claim of this.claimsOf(account)) this.release(claim);
    this.close((side) => side.account === account);
  }

  purge() {
    this.blocks = this.blocks.filter(({ account }) => !account.deleted);
    for (const side of this.conversations.flatMap(({ sides }) => sides)) {
      for (const message of side.messages)
        message.purged = !message.mine && side.other.account.deleted;
    }
  }

  thread = (side) => side.messages.filter(({ hidden, purged }) => !hidden && !purged);

  stateOf(side) {
    const { conversation } = side;
    if (this.isWaiting(conversation)) return this.isLive(conversation) ? 'pending' : 'expired';
    return this.blocks.some((block) => block.side === side) ? 'blocked' : 'open';
  }

  row(side) {
    const { account, plate = 'Unregistered driver' } = side.other;
    const state = this.stateOf(side);
    return {
      state,
      other: account?.deleted
        ? { plate: 'Deleted driver', nickname: null }
        : { plate, nickname: account?.nickname ?? null },
      canSend: this.isLive(side.conversation) && state !== 'blocked',
      unread: this.thread(side).filter((message) => message.unread).length,
      last: this.thread(side).at(-1)?.body,
    };
  }

  listed = (account) =>
    this.sidesOf(account).filter((side) => side.messages.some((message) => !message.hidden));
}
