-- A key keeps the id of what its request made, and no copy of it.
UPDATE idempotency_keys SET result = jsonb_strip_nulls(jsonb_build_object(
  'id', CASE jsonb_typeof(result) WHEN 'string' THEN result ELSE coalesce(result -> 'id', result -> 'fileKey') END,
  'count', result -> 'added'));
--> statement-breakpoint
-- A member whose link has ended keeps no notice about that pilgrim's orders.
DELETE FROM notifications USING family_links ended JOIN orders ON orders.user_id = ended.pilgrim_id
WHERE ended.state = 'revoked' AND notifications.user_id = ended.member_id AND notifications.target = '/orders/' || orders.id
  AND NOT EXISTS (SELECT FROM family_links WHERE state = 'accepted' AND (pilgrim_id, member_id) = (ended.pilgrim_id, ended.member_id))
  AND NOT EXISTS (SELECT FROM partners WHERE partners.id = orders.partner_id AND partners.user_id = ended.member_id);
--> statement-breakpoint
-- Nor does someone who has left a group keep its meeting points.
DELETE FROM notifications WHERE target LIKE '/groups/%'
  AND NOT EXISTS (SELECT FROM group_members WHERE user_id = notifications.user_id AND '/groups/' || group_id = notifications.target);
--> statement-breakpoint
-- A session's id starts with the millisecond in which it was made.
UPDATE sessions SET created_at = to_timestamp(('x' || left(replace(id::text, '-', ''), 12))::bit(48)::bigint / 1000.0);
