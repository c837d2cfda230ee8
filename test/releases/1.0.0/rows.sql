-- Test records as release 1.0.0 wrote them, by `pg_dump --data-only --column-inserts`.
INSERT INTO public.users (id, role, status, name, phone, email, language, wallet_enabled, wallet_disabled_at, created_at, deleted_at) VALUES
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'pilgrim', 'active', 'Siti Rahmawati', NULL, '4c8b16d3-9273-4714-ab96-10399cef7bf3@example.test', 'en', true, NULL, '2027-01-08 03:47:29.212+00', NULL),
	('01a2f368-9db4-733a-af49-7af1b7946290', 'family', 'active', 'Ahmad Fauzi', NULL, 'd8918719-c284-444b-94b4-ba8fb2745e2e@example.test', 'en', false, NULL, '2027-01-08 03:47:29.332+00', NULL),
	('01a2f368-9df5-749d-bdd9-53f0c4e16f9f', 'family', 'active', 'Dewi Lestari', NULL, 'd69b2add-8bd1-48e7-89dd-9a1cee15dd1e@example.test', 'en', false, NULL, '2027-01-08 03:47:29.397+00', NULL),
	('01a2f368-9e41-731f-8af4-bf681284b8fb', 'admin', 'active', 'Nadia Putri', NULL, 'a858615d-cad7-4f92-be3a-57ddf8a552a1@example.test', 'en', false, NULL, '2027-01-08 03:47:29.472+00', NULL),
	('01a2f368-9e23-7111-aefe-eab40ea0d801', 'partner', 'active', 'Hasan Basri', NULL, '6b3eea9f-fd6f-4596-807a-a255a846d163@example.test', 'en', false, NULL, '2027-01-08 03:47:29.443+00', NULL) ON CONFLICT DO NOTHING;
INSERT INTO public.partners (id, user_id, category, company_name, license_no, about, state, note, applied_at, verified_at) VALUES
	('01a2f368-9e3d-70d3-9ea5-918b11880d12', '01a2f368-9e23-7111-aefe-eab40ea0d801', 'package', 'Cahaya Zaitun', 'U.001/2026', '', 'approved', '', '2027-01-08 03:47:29.463+00', '2027-01-08 03:47:29.491+00') ON CONFLICT DO NOTHING;
INSERT INTO public.offerings (id, partner_id, category, unit, title, description, city, price_idr, photos, placeholders, facts, inclusions, exclusions, required_docs, policy_note, lat, lng, distance_metres, rating, review_count, status, created_at, published_at, takedown_reason, accepted_price_idr) VALUES
	('01a2f368-9e83-71d9-ae56-f0f93763854e', '01a2f368-9e3d-70d3-9ea5-918b11880d12', 'package', 'person', 'Umrah Syawal, 9 days', 'Nine days in Makkah and Madinah.', 'makkah', 1000000, '{}', '{}', '{}', '{}', '{}', '{}', '', NULL, NULL, NULL, 0, 0, 'published', '2027-01-08 03:47:29.538+00', '2027-01-08 03:47:29.554+00', NULL, NULL) ON CONFLICT DO NOTHING;
INSERT INTO public.slots (id, offering_id, start_date, end_date, quota, booked, sales_close_at, closed) VALUES
	('01a2f368-9e85-70ba-bbb3-df241d5fe85c', '01a2f368-9e83-71d9-ae56-f0f93763854e', '2028-12-08', '2028-12-16', 45, 1, '2028-12-05 21:00:00+00', false) ON CONFLICT DO NOTHING;
INSERT INTO public.audit_entries (id, actor_id, action, subject_id, about_id, details, note, at) VALUES
	('01a2f368-9e65-76f5-a2ab-8f0f0b50d801', '01a2f368-9e41-731f-8af4-bf681284b8fb', 'approvePartner', '01a2f368-9e3d-70d3-9ea5-918b11880d12', '01a2f368-9e23-7111-aefe-eab40ea0d801', '{"label": "Cahaya Zaitun"}', '', '2027-01-08 03:47:29.491+00') ON CONFLICT DO NOTHING;
INSERT INTO public.orders (id, code, user_id, booker_id, partner_id, offering_id, slot_id, category, unit, title, price_idr, start_date, end_date, required_docs, policy_note, quantity, total_idr, payment_method, status, notes, partner_note, created_at, expires_at, answer_by, remind_at) VALUES
	('01a2f368-9eee-711b-b5fe-cd6dd26e2542', 'SF-R5G7-9MXR', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', '01a2f368-9e3d-70d3-9ea5-918b11880d12', '01a2f368-9e83-71d9-ae56-f0f93763854e', '01a2f368-9e85-70ba-bbb3-df241d5fe85c', 'package', 'person', 'Umrah Syawal, 9 days', 1000000, '2028-12-08', '2028-12-16', '{}', '', 1, 1000000, 'wallet', 'confirmed', '', '', '2027-01-08 03:47:29.638+00', '2027-01-08 04:47:29.638+00', '2027-01-10 03:47:29.638+00', NULL) ON CONFLICT DO NOTHING;
INSERT INTO public.cancel_requests (id, order_id, state, reason, answer, created_at, decided_at) VALUES
	('01a2f368-9f24-7055-8d57-3faba4fc6677', '01a2f368-9eee-711b-b5fe-cd6dd26e2542', 'open', 'Sakit', '', '2027-01-08 03:47:29.699+00', NULL) ON CONFLICT DO NOTHING;
INSERT INTO public.files (key, owner_id, media_type, size_bytes, purpose, placeholder, created_at) VALUES
	('8dc3a15f-21ad-4f6c-907e-8e590c6f74f1', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'image/png', 365, 'document', NULL, '2027-01-08 03:47:29.592+00') ON CONFLICT DO NOTHING;
INSERT INTO public.travellers (id, user_id, name, birth_date, gender, nationality, kinship, removed_at) VALUES
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'Siti Rahmawati', NULL, NULL, 'ID', '', NULL),
	('01a2f368-9db4-733a-af49-7af1b7946290', '01a2f368-9db4-733a-af49-7af1b7946290', 'Ahmad Fauzi', NULL, NULL, 'ID', '', NULL),
	('01a2f368-9df5-749d-bdd9-53f0c4e16f9f', '01a2f368-9df5-749d-bdd9-53f0c4e16f9f', 'Dewi Lestari', NULL, NULL, 'ID', '', NULL),
	('01a2f368-9e23-7111-aefe-eab40ea0d801', '01a2f368-9e23-7111-aefe-eab40ea0d801', 'Hasan Basri', NULL, NULL, 'ID', '', NULL),
	('01a2f368-9e41-731f-8af4-bf681284b8fb', '01a2f368-9e41-731f-8af4-bf681284b8fb', 'Nadia Putri', NULL, NULL, 'ID', '', NULL),
	('01a2f368-9ed2-763d-a76f-62d2547469c5', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'Hajjah Maimunah', NULL, NULL, 'ID', '', NULL) ON CONFLICT DO NOTHING;
INSERT INTO public.documents (id, user_id, traveller_id, type, file_key, media_type, expiry_date, passport_no, issued_date, state, reject_reason, departs_on, created_at) VALUES
	('01a2f368-9ec8-7246-a6b5-997315f45075', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'passport', '8dc3a15f-21ad-4f6c-907e-8e590c6f74f1', 'image/png', '2036-04-30', 'X7654321', NULL, 'uploaded', NULL, NULL, '2027-01-08 03:47:29.604+00') ON CONFLICT DO NOTHING;
INSERT INTO public.family_links (id, pilgrim_id, member_id, target, can_book, state, expires_at) VALUES
	('01a2f368-9e0a-76bc-8f83-85264676147e', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', '01a2f368-9df5-749d-bdd9-53f0c4e16f9f', 'd69b2add-8bd1-48e7-89dd-9a1cee15dd1e@example.test', false, 'accepted', '2027-01-15 03:47:29.416+00'),
	('01a2f368-9dcf-743d-a8d5-afec5917b152', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', '01a2f368-9db4-733a-af49-7af1b7946290', 'd8918719-c284-444b-94b4-ba8fb2745e2e@example.test', true, 'revoked', '2027-01-15 03:47:29.355+00') ON CONFLICT DO NOTHING;
INSERT INTO public.idempotency_keys (user_id, route, key, input_hash, result, created_at) VALUES
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'uploadFile', 'upload', 'XUekYHcsLiKbwSsn9wOV0Nov_TSiMBTEbGt4ITgbZ9U', '{"fileKey": "8dc3a15f-21ad-4f6c-907e-8e590c6f74f1"}', '2027-01-08 03:47:29.598+00'),
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'addDocument', 'key-0', 'lxnyoHUPYSD-hX6w3PNUyrUWnQw3ga46gQNROpoWwdI', '{"id": "01a2f368-9ec8-7246-a6b5-997315f45075", "type": "passport", "state": "uploaded", "userId": "01a2f368-9d3d-71de-a756-2b6b3c73a90a", "fileKey": "8dc3a15f-21ad-4f6c-907e-8e590c6f74f1", "createdAt": "2027-01-08T03:47:29.604Z", "departsOn": null, "mediaType": "image/png", "expiryDate": "2036-04-30", "issuedDate": null, "passportNo": "X7654321", "travellerId": "01a2f368-9d3d-71de-a756-2b6b3c73a90a", "rejectReason": null}', '2027-01-08 03:47:29.605+00'),
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'addTraveller', 'key-1', 'UrFBnhhb1eVJv3YkE3BtHTTs6xAeCydUqWdYCNkLAWg', '{"id": "01a2f368-9ed2-763d-a76f-62d2547469c5", "name": "Hajjah Maimunah", "gender": null, "userId": "01a2f368-9d3d-71de-a756-2b6b3c73a90a", "kinship": "", "birthDate": null, "removedAt": null, "nationality": "ID"}', '2027-01-08 03:47:29.617+00'),
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'openTicket', 'key-2', 'j-pe4qKrSAIYLIIYwjWRaElUUd1XPBeOhJCylb2Y0Nc', '"01a2f368-9ed9-76d3-9c8d-46f9aaf3d219"', '2027-01-08 03:47:29.623+00'),
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'placeOrder', 'key-3', 'iw3nPJUZ_d28j2ZC9S4xjeQMGckQOLDLxcilDP02k3w', '"01a2f368-9eee-711b-b5fe-cd6dd26e2542"', '2027-01-08 03:47:29.638+00'),
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'requestCancellation', 'ask', 'e_cXc9Q48FshXij-0x6BMilVE2H501kFPhAoKrmkSw0', 'null', '2027-01-08 03:47:29.7+00') ON CONFLICT DO NOTHING;
INSERT INTO public.listings (offering_id, partner_id, on_sale_until, price_idr, rating, review_count, category, cities, departure_city, days, direct_flight, stars, distance_metres, words) VALUES
	('01a2f368-9e83-71d9-ae56-f0f93763854e', '01a2f368-9e3d-70d3-9ea5-918b11880d12', '2028-12-05 21:00:00+00', 1000000, 0, 0, 'package', '{makkah}', NULL, NULL, NULL, NULL, NULL, ''','' ''.'' ''9'' ''and'' ''cahaya'' ''days'' ''in'' ''madinah'' ''makkah'' ''nine'' ''syawal'' ''umrah'' ''zaitun''') ON CONFLICT DO NOTHING;
INSERT INTO public.notifications (id, user_id, title, body, target, read, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'Top-up received', 'Rp 5.000.000 is in your wallet.', '/wallet', false, '2027-01-08 03:47:29.322+00'),
	(2, '01a2f368-9db4-733a-af49-7af1b7946290', 'An invitation to follow an umrah', 'Siti Rahmawati invites you to follow their orders and trip on Sesafar. Sign in and accept within 7 days.', '/family', false, '2027-01-08 03:47:29.355+00'),
	(3, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'Invitation accepted', 'Ahmad Fauzi now follows your orders and trip.', '/family', false, '2027-01-08 03:47:29.386+00'),
	(4, '01a2f368-9df5-749d-bdd9-53f0c4e16f9f', 'An invitation to follow an umrah', 'Siti Rahmawati invites you to follow their orders and trip on Sesafar. Sign in and accept within 7 days.', '/family', false, '2027-01-08 03:47:29.416+00'),
	(5, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'Invitation accepted', 'Dewi Lestari now follows your orders and trip.', '/family', false, '2027-01-08 03:47:29.431+00'),
	(6, '01a2f368-9e23-7111-aefe-eab40ea0d801', 'Your partner application is approved', 'We have checked the licence of Cahaya Zaitun. You can now publish offerings.', '/partner', false, '2027-01-08 03:47:29.491+00'),
	(7, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'Awaiting payment', 'Umrah Syawal, 9 days (SF-R5G7-9MXR) is held for 60 minutes. The total is Rp 1.000.000.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.638+00'),
	(8, '01a2f368-9db4-733a-af49-7af1b7946290', 'Awaiting payment', 'Umrah Syawal, 9 days (SF-R5G7-9MXR), for Siti Rahmawati.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.638+00'),
	(9, '01a2f368-9df5-749d-bdd9-53f0c4e16f9f', 'Awaiting payment', 'Umrah Syawal, 9 days (SF-R5G7-9MXR), for Siti Rahmawati.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.638+00'),
	(10, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'Payment received', 'We received Rp 1.000.000 for Umrah Syawal, 9 days (SF-R5G7-9MXR). The partner answers next.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.638+00'),
	(11, '01a2f368-9db4-733a-af49-7af1b7946290', 'Payment received', 'Umrah Syawal, 9 days (SF-R5G7-9MXR), for Siti Rahmawati.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.638+00'),
	(12, '01a2f368-9df5-749d-bdd9-53f0c4e16f9f', 'Payment received', 'Umrah Syawal, 9 days (SF-R5G7-9MXR), for Siti Rahmawati.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.638+00'),
	(13, '01a2f368-9e23-7111-aefe-eab40ea0d801', 'Payment received', 'Umrah Syawal, 9 days (SF-R5G7-9MXR), for Siti Rahmawati.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.638+00'),
	(14, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'Order confirmed', 'Umrah Syawal, 9 days (SF-R5G7-9MXR) is confirmed. Your voucher is ready.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.687+00'),
	(15, '01a2f368-9db4-733a-af49-7af1b7946290', 'Order confirmed', 'Umrah Syawal, 9 days (SF-R5G7-9MXR), for Siti Rahmawati.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.687+00'),
	(16, '01a2f368-9df5-749d-bdd9-53f0c4e16f9f', 'Order confirmed', 'Umrah Syawal, 9 days (SF-R5G7-9MXR), for Siti Rahmawati.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.687+00'),
	(17, '01a2f368-9e23-7111-aefe-eab40ea0d801', 'Order confirmed', 'Umrah Syawal, 9 days (SF-R5G7-9MXR), for Siti Rahmawati.', '/orders/01a2f368-9eee-711b-b5fe-cd6dd26e2542', false, '2027-01-08 03:47:29.687+00') ON CONFLICT DO NOTHING;
INSERT INTO public.order_travellers (order_id, "position", traveller_id, seat_slot_id) VALUES
	('01a2f368-9eee-711b-b5fe-cd6dd26e2542', 1, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', '01a2f368-9e85-70ba-bbb3-df241d5fe85c') ON CONFLICT DO NOTHING;
INSERT INTO public.payments (id, order_id, payer_id, method, channel, state, amount_idr, received_idr, applied, created_at, expires_at, check_at, settled_at) VALUES
	('01a2f368-9d8a-72bc-bf92-ed53ee813610', NULL, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'gateway', 'card', 'succeeded', 5000000, 5000000, true, '2027-01-08 03:47:29.286+00', '2027-01-08 04:47:29.286+00', NULL, '2027-01-08 03:47:29.322+00'),
	('01a2f368-9ef5-7109-92a2-704cf0531e21', '01a2f368-9eee-711b-b5fe-cd6dd26e2542', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'wallet', NULL, 'succeeded', 1000000, 1000000, true, '2027-01-08 03:47:29.638+00', '2027-01-08 04:47:29.638+00', NULL, '2027-01-08 03:47:29.638+00') ON CONFLICT DO NOTHING;
INSERT INTO public.sessions (id, user_id, generation, used_at) VALUES
	('01a2f368-9d48-76ef-adbe-507b689de73c', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 0, '2027-01-08 03:47:29.224+00'),
	('01a2f368-9db8-743e-8cc3-583234908d78', '01a2f368-9db4-733a-af49-7af1b7946290', 0, '2027-01-08 03:47:29.336+00'),
	('01a2f368-9df8-7351-a398-8890daefd927', '01a2f368-9df5-749d-bdd9-53f0c4e16f9f', 0, '2027-01-08 03:47:29.4+00'),
	('01a2f368-9e27-7415-b570-68b23ca75538', '01a2f368-9e23-7111-aefe-eab40ea0d801', 0, '2027-01-08 03:47:29.447+00'),
	('01a2f368-9e44-76ba-8a2e-b9fe804e0726', '01a2f368-9e41-731f-8af4-bf681284b8fb', 0, '2027-01-08 03:47:29.476+00') ON CONFLICT DO NOTHING;
INSERT INTO public.refresh_tokens (token_hash, session_id, generation) VALUES
	('_PrKOg3Y3q5xbr1RaVSfov7SODcNJ9Z9nYb7njXZr1I', '01a2f368-9d48-76ef-adbe-507b689de73c', 0),
	('uj3k_Yv4fy3moEj5A9UbICIerObO5QLo1-3wRAZS0B8', '01a2f368-9db8-743e-8cc3-583234908d78', 0),
	('XSa5JGl1jqTAWPFwhtlqok6q-ZpGBzZDhfOy7f-3CTw', '01a2f368-9df8-7351-a398-8890daefd927', 0),
	('P4hwSaWzbEA-NW1ETD0p5c1_IqWK3P0hZlvE0-gpExQ', '01a2f368-9e27-7415-b570-68b23ca75538', 0),
	('Y7SpPHZzWLqT1kcRPOVQHRaySL-KbN0m5-iAuKLR4pE', '01a2f368-9e44-76ba-8a2e-b9fe804e0726', 0) ON CONFLICT DO NOTHING;
INSERT INTO public.sales_entries (order_id, partner_id, at, amount_idr) VALUES
	('01a2f368-9eee-711b-b5fe-cd6dd26e2542', '01a2f368-9e3d-70d3-9ea5-918b11880d12', '2027-01-08 03:47:29.638+00', 1000000) ON CONFLICT DO NOTHING;
INSERT INTO public.search_words (word, slips) VALUES
	('cahaya', '{cahaya,ahaya,chaya,caaya,cahya,cahaa,cahay}'),
	('days', '{days,ays,dys,das,day}'),
	('madinah', '{madinah,adinah,mdinah,mainah,madnah,madiah,madinh,madina}'),
	('makkah', '{makkah,akkah,mkkah,makah,makkh,makka}'),
	('nine', '{nine,ine,nne,nie,nin}'),
	('syawal', '{syawal,yawal,sawal,sywal,syaal,syawl,syawa}'),
	('umrah', '{umrah,mrah,urah,umah,umrh,umra}'),
	('zaitun', '{zaitun,aitun,zitun,zatun,zaiun,zaitn,zaitu}') ON CONFLICT DO NOTHING;
INSERT INTO public.tickets (id, user_id, order_id, assignee_id, since, user_unread, team_unread, number, state, subject, body, reply_count, created_at) OVERRIDING SYSTEM VALUE VALUES
	('01a2f368-9ed9-76d3-9c8d-46f9aaf3d219', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', NULL, NULL, '2027-01-08 03:47:29.623+00', 0, 1, 1001, 'open', 'Koper', 'Berapa kilo?', 0, '2027-01-08 03:47:29.623+00') ON CONFLICT DO NOTHING;
INSERT INTO public.timeline_entries (order_id, seq, status, at, by, by_user_id, note) OVERRIDING SYSTEM VALUE VALUES
	('01a2f368-9eee-711b-b5fe-cd6dd26e2542', 1, 'awaiting_payment', '2027-01-08 03:47:29.638+00', 'pilgrim', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', ''),
	('01a2f368-9eee-711b-b5fe-cd6dd26e2542', 2, 'paid', '2027-01-08 03:47:29.638+00', 'pilgrim', '01a2f368-9d3d-71de-a756-2b6b3c73a90a', ''),
	('01a2f368-9eee-711b-b5fe-cd6dd26e2542', 3, 'confirmed', '2027-01-08 03:47:29.687+00', 'partner', '01a2f368-9e23-7111-aefe-eab40ea0d801', '') ON CONFLICT DO NOTHING;
INSERT INTO public.wallet_transactions (id, seq, user_id, type, amount_idr, balance_after, order_id, gateway_ref, label, created_at) OVERRIDING SYSTEM VALUE VALUES
	('01a2f368-9dad-7253-a36e-36ee60b91cb5', 1, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'topup', 5000000, 5000000, NULL, '01a2f368-9d8a-72bc-bf92-ed53ee813610', 'card', '2027-01-08 03:47:29.322+00'),
	('01a2f368-9efe-769a-ae02-6d4974bf4425', 2, '01a2f368-9d3d-71de-a756-2b6b3c73a90a', 'payment', 1000000, 4000000, '01a2f368-9eee-711b-b5fe-cd6dd26e2542', NULL, 'Umrah Syawal, 9 days', '2027-01-08 03:47:29.638+00') ON CONFLICT DO NOTHING;
INSERT INTO public.wallets (user_id, balance_idr) VALUES
	('01a2f368-9d3d-71de-a756-2b6b3c73a90a', 4000000) ON CONFLICT DO NOTHING;
SELECT pg_catalog.setval('public.notifications_id_seq', 17, true);
SELECT pg_catalog.setval('public.order_files_seq_seq', 1, false);
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, false);
SELECT pg_catalog.setval('public.tickets_number_seq', 1001, true);
SELECT pg_catalog.setval('public.timeline_entries_seq_seq', 3, true);
SELECT pg_catalog.setval('public.wallet_transactions_seq_seq', 2, true);
