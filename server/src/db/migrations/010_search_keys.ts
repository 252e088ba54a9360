export default `
-- What the search indexes know of folded text: each word's runs of five and of three characters, and its first
-- character. The space before a word counts as part of it. Each key is hashed with the company, so a search
-- reads nothing of other companies. A search asks only for the longest runs of its words, which are the rarest.
create function search_keys(company uuid, folded text, longest_only boolean) returns int[]
language plpgsql immutable strict parallel safe cost 1000 as $$
declare
  salt constant int := uuid_hash(company);
  keys int[] := '{}';
  lead text := '';
  word text;
  size int;
begin
  foreach word in array string_to_array(folded, ' ') loop
    word := lead || word;
    lead := ' ';
    foreach size in array '{5, 3, 2}'::int[] loop
      for at in 1 .. length(word) - size + 1 loop
        exit when size = 2 and substr(word, at, 1) <> ' ';
        keys := keys || (hashtext(substr(word, at, size)) # salt);
      end loop;
      exit when longest_only and length(word) >= size;
    end loop;
  end loop;
  return keys;
end $$;

drop index "customers_searchText_companyId_idx", "jobs_searchText_companyId_idx", notes_words_idx;
create index customers_search on customers using gin (search_keys("companyId", "searchText", false))
  with (gin_pending_list_limit = 128);
create index jobs_search on jobs using gin (search_keys("companyId", "searchText", false))
  with (gin_pending_list_limit = 128);
create index notes_search on notes using gin (search_keys("companyId", words, false))
  with (gin_pending_list_limit = 128);

-- Plans are made without the words, so they have no use for statistics of the keys, which are slow to gather.
alter index customers_search alter 1 set statistics 0;
alter index jobs_search alter 1 set statistics 0;
alter index notes_search alter 1 set statistics 0;
`;
