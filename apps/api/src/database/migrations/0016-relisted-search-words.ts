export const relistedSearchWordsMigration = /* sql */ `
-- An account's erasure keeps only the words of listed spots, so a spot that becomes listed adds its words again.
create trigger insert_relisted_search_words after update of visibility, hidden, "removedAt" on spot for each row
  when ((old.visibility, old.hidden, old."removedAt") is distinct from (new.visibility, new.hidden, new."removedAt"))
  execute function insert_search_words();
`;
