/** Copies the spot `$1` and its photo row as the models `Result 2` to `Result $2`, each older than the one before. */
export const COPY_NUMBERED_SPOTS_SQL = `
  with copy as (
    insert into spot
    select copy.* from spot, generate_series(2, $2::int) as number,
      jsonb_populate_record(spot, jsonb_build_object(
        'id', gen_random_uuid(),
        'modelName', 'Result ' || number,
        'createdAt', spot."createdAt" - number * interval '1 second'
      )) as copy
    where spot.id = $1
    returning id
  )
  insert into photo
  select (jsonb_populate_record(photo, jsonb_build_object('spotId', copy.id))).* from photo, copy
  where photo."spotId" = $1`;
