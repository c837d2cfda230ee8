-- The Help Center's first answers. From here on they are the operator's, edited in the Admin Console.
INSERT INTO faq_entries (id, topic, question, answer) VALUES
  (gen_random_uuid(), 'booking',
    jsonb_build_object(
      'en', 'How do I book a service?',
      'id', 'Bagaimana cara memesan layanan?'),
    jsonb_build_object(
      'en', 'Open Services, choose an offering and a date, and tap Book. Tick who is travelling, check the total and pay. The partner then confirms the order, and you can follow each step under Orders.',
      'id', 'Buka Layanan, pilih layanan dan tanggalnya, lalu ketuk Pesan. Centang siapa saja yang berangkat, periksa totalnya, lalu bayar. Setelah itu mitra mengonfirmasi pesanan, dan setiap tahapnya bisa Anda pantau di Pesanan.')),
  (gen_random_uuid(), 'booking',
    jsonb_build_object(
      'en', 'How do I know that a travel agency can be trusted?',
      'id', 'Bagaimana memastikan travel atau mitra bisa dipercaya?'),
    jsonb_build_object(
      'en', E'A partner can sell here only after our team has approved it, and its licence number is on each of its offerings. Only people who completed an order can write a review.\n\nBefore you pay for a package, make sure of five things: the licence, the departure date, the flight, the hotel and the visa. Pay only in this app, and never to a personal bank account.',
      'id', E'Mitra baru bisa berjualan setelah disetujui tim kami, dan nomor izinnya tercantum di setiap layanannya. Ulasan hanya bisa ditulis oleh pemesan yang pesanannya sudah selesai.\n\nSebelum membayar paket, ingat 5 Pasti Umrah: pasti izinnya, jadwalnya, terbangnya, hotelnya, dan visanya. Bayarlah hanya lewat aplikasi ini, jangan pernah ke rekening pribadi.')),
  (gen_random_uuid(), 'booking',
    jsonb_build_object(
      'en', 'How long does the partner take to confirm?',
      'id', 'Berapa lama mitra mengonfirmasi pesanan?'),
    jsonb_build_object(
      'en', 'At most 48 hours after you pay, and less when the date is near. If the partner declines or does not answer in time, the order is rejected and you get all your money back.',
      'id', 'Paling lama 48 jam setelah Anda membayar, dan lebih cepat jika tanggalnya sudah dekat. Jika mitra menolak atau tidak menjawab tepat waktu, pesanan ditolak dan dana Anda kembali utuh.')),
  (gen_random_uuid(), 'booking',
    jsonb_build_object(
      'en', 'Can I change the date or the travellers of an order?',
      'id', 'Bisakah tanggal atau jemaah dalam pesanan diubah?'),
    jsonb_build_object(
      'en', 'An order cannot be edited. Until the partner confirms it, you can cancel for a full refund and book again. Once it is confirmed, chat with us from the order before you do anything else.',
      'id', 'Pesanan tidak bisa diubah. Selama belum dikonfirmasi mitra, Anda bisa membatalkannya dengan dana kembali utuh, lalu memesan ulang. Jika sudah dikonfirmasi, hubungi kami dahulu lewat chat di halaman pesanan.')),
  (gen_random_uuid(), 'payment',
    jsonb_build_object(
      'en', 'How long do I have to pay?',
      'id', 'Berapa lama batas waktu pembayaran?'),
    jsonb_build_object(
      'en', 'Your seats are held for 60 minutes from checkout, and the order shows the time left. After that it is cancelled at no cost and the seats go back on sale.',
      'id', 'Kuota Anda ditahan selama 60 menit sejak pesanan dibuat, dan sisa waktunya terlihat di halaman pesanan. Lewat dari itu, pesanan batal tanpa biaya dan kuotanya dijual kembali.')),
  (gen_random_uuid(), 'payment',
    jsonb_build_object(
      'en', 'I have paid, but my order still awaits payment. What now?',
      'id', 'Sudah bayar, tetapi pesanan masih menunggu pembayaran?'),
    jsonb_build_object(
      'en', E'Do not pay again. Word from the bank can take a few minutes, and we keep checking by ourselves. If your money arrives after the order has ended, or arrives twice, we send it back and tell you.\n\nStill nothing? Send us your proof of payment in the chat of that order.',
      'id', E'Jangan bayar lagi. Kabar dari bank kadang perlu beberapa menit, dan kami terus memeriksanya secara otomatis. Jika dana masuk setelah pesanan berakhir atau terbayar dua kali, kami mengembalikannya dan mengabari Anda.\n\nMasih belum berubah? Kirim bukti transfer lewat chat di pesanan tersebut.')),
  (gen_random_uuid(), 'payment',
    jsonb_build_object(
      'en', 'Can I pay a deposit or in instalments?',
      'id', 'Bisakah membayar DP atau mencicil?'),
    jsonb_build_object(
      'en', 'No. Each order is paid in full, in rupiah. The total is the price times the quantity, and a later change of price does not affect your order.',
      'id', 'Tidak ada DP maupun cicilan. Setiap pesanan dibayar lunas dalam rupiah. Totalnya adalah harga dikali jumlah, dan perubahan harga di kemudian hari tidak memengaruhi pesanan Anda.')),
  (gen_random_uuid(), 'payment',
    jsonb_build_object(
      'en', 'What is the wallet, and why can’t I see it?',
      'id', 'Apa itu Dompet, dan mengapa tidak muncul di akun saya?'),
    jsonb_build_object(
      'en', 'The wallet holds a balance that you top up and pay orders with. It appears on your Dashboard once our team has enabled it for your account. Chat with us to ask for it, or to have your balance paid out to your bank account.',
      'id', 'Dompet menyimpan saldo yang bisa Anda isi dan pakai untuk membayar pesanan. Dompet muncul di Dasbor setelah tim kami mengaktifkannya untuk akun Anda. Hubungi kami lewat chat untuk memintanya, atau untuk mencairkan saldo ke rekening bank.')),
  (gen_random_uuid(), 'refunds',
    jsonb_build_object(
      'en', 'Can I cancel an order?',
      'id', 'Bisakah pesanan dibatalkan?'),
    jsonb_build_object(
      'en', E'Yes. Until the partner confirms, open the order and tap Cancel order: you get everything back.\n\nAfter that, tap Ask to cancel. Our team sets the refund by the policy that the offering had when you booked. Your booking stands until we decide.',
      'id', E'Bisa. Selama belum dikonfirmasi mitra, buka pesanan lalu ketuk Batalkan pesanan: dana kembali utuh.\n\nSetelah dikonfirmasi, ketuk Ajukan pembatalan. Tim kami menentukan besar pengembalian dana menurut kebijakan yang berlaku saat Anda memesan. Sampai ada keputusan, pesanan tetap berlaku dan belum batal.')),
  (gen_random_uuid(), 'refunds',
    jsonb_build_object(
      'en', 'Where does my refund go, and when?',
      'id', 'Ke mana dan kapan dana (refund) dikembalikan?'),
    jsonb_build_object(
      'en', E'It goes back to whoever paid, the way they paid. A wallet payment is back at once. Any other shows as a refund in progress until it is sent, and your bank may take some days more.\n\nA bank transfer often cannot be reversed. We then ask for your account number on the order’s page and transfer the money.',
      'id', E'Uang kembali kepada pembayar melalui cara bayar semula. Pembayaran dari Dompet kembali saat itu juga. Untuk cara lain, pesanan menampilkan bahwa pengembalian sedang diproses sampai dana dikirim, dan bank Anda mungkin perlu beberapa hari lagi.\n\nTransfer bank sering tidak bisa dikembalikan otomatis. Jika begitu, kami meminta nomor rekening Anda di halaman pesanan, lalu mentransfer dananya.')),
  (gen_random_uuid(), 'documents',
    jsonb_build_object(
      'en', 'Which documents do I need?',
      'id', 'Dokumen apa saja yang diperlukan?'),
    jsonb_build_object(
      'en', E'Each offering lists what it needs from every traveller, usually a passport, a photo and a vaccination certificate. Upload them under Documents on your Dashboard, as JPEG, PNG or PDF of up to 10 MB.\n\nYou can book as soon as they are uploaded, without waiting for us to verify them.',
      'id', E'Setiap layanan mencantumkan syarat dokumen untuk tiap jemaah, biasanya paspor, pasfoto, dan sertifikat vaksin. Unggah lewat Dokumen di Dasbor dalam format JPEG, PNG, atau PDF, paling besar 10 MB.\n\nAnda bisa langsung memesan setelah mengunggahnya, tanpa menunggu verifikasi.')),
  (gen_random_uuid(), 'documents',
    jsonb_build_object(
      'en', 'How long must my passport be valid?',
      'id', 'Berapa lama masa berlaku paspor yang disyaratkan?'),
    jsonb_build_object(
      'en', 'For at least 6 months after the last day of the service you book. For a trip that ends on 20 March, that is until 20 September or later. If yours ends sooner, renew it and upload the new one before you book.',
      'id', 'Paling sedikit 6 bulan setelah hari terakhir layanan yang Anda pesan. Jika perjalanan berakhir 20 Maret, paspor harus berlaku setidaknya sampai 20 September. Jika kurang, ganti paspor dahulu dan unggah yang baru sebelum memesan.')),
  (gen_random_uuid(), 'documents',
    jsonb_build_object(
      'en', 'My document was rejected. Is my order cancelled?',
      'id', 'Dokumen saya ditolak. Apakah pesanan ikut batal?'),
    jsonb_build_object(
      'en', 'No, your order stands. Open Documents to read the reason, then tap Replace and send a new file. Photograph the whole page in good light, with no glare and no fingers over the text.',
      'id', 'Tidak, pesanan Anda tetap berlaku. Buka Dokumen untuk membaca alasannya, lalu ketuk Ganti dan kirim berkas baru. Foto seluruh halaman di tempat terang, tanpa pantulan cahaya dan tanpa jari yang menutupi tulisan.')),
  (gen_random_uuid(), 'documents',
    jsonb_build_object(
      'en', 'Who can see my passport?',
      'id', 'Siapa yang bisa melihat paspor saya?'),
    jsonb_build_object(
      'en', E'Only you and the Sesafar team can open your document files. They are stored encrypted, and each time a team member opens one it is recorded.\n\nThe partner of a paid order gets typed details, such as name and passport number, until the order ends, and never the files. Linked family see neither your files nor your passport number.',
      'id', E'Berkas dokumen hanya bisa dibuka oleh Anda dan tim Sesafar. Berkas disimpan terenkripsi, dan setiap kali anggota tim membukanya, hal itu tercatat.\n\nMitra dari pesanan yang sudah dibayar hanya menerima data tertulis, seperti nama dan nomor paspor, sampai pesanan berakhir. Keluarga yang terhubung tidak bisa melihat berkas maupun nomor paspor Anda.')),
  (gen_random_uuid(), 'family',
    jsonb_build_object(
      'en', 'Can I book for my parents, who have no phone?',
      'id', 'Bisakah memesan untuk orang tua yang tidak punya ponsel?'),
    jsonb_build_object(
      'en', 'Yes. Open Family on your Dashboard and add them as travellers in your care. They need no account. Upload their documents, then tick their names at checkout. You do not have to travel yourself.',
      'id', 'Bisa. Buka Keluarga di Dasbor, lalu tambahkan mereka sebagai jemaah yang Anda urus. Mereka tidak perlu akun. Unggah dokumennya, lalu centang namanya saat memesan. Anda sendiri tidak harus ikut berangkat.')),
  (gen_random_uuid(), 'family',
    jsonb_build_object(
      'en', 'How can my family follow my trip?',
      'id', 'Bagaimana keluarga bisa memantau perjalanan saya?'),
    jsonb_build_object(
      'en', E'Open Family and invite them by e-mail or phone number. They sign in with it and accept within 7 days. They then see your orders and trip schedule, and never your documents, wallet or chat.\n\nYou can also let them book for you with their own money. Either of you can end the link at any time.',
      'id', E'Buka Keluarga, lalu undang mereka lewat e-mail atau nomor ponsel. Mereka masuk dengan kontak itu dan menerima undangan dalam 7 hari. Setelah itu mereka bisa melihat pesanan dan jadwal perjalanan Anda, tetapi tidak dokumen, dompet, atau chat Anda.\n\nAnda juga bisa mengizinkan mereka memesankan untuk Anda dengan uang mereka sendiri. Kedua pihak bisa mengakhiri akses ini kapan saja.')),
  (gen_random_uuid(), 'trip',
    jsonb_build_object(
      'en', 'Where is my voucher?',
      'id', 'Di mana voucher saya?'),
    jsonb_build_object(
      'en', 'On the order’s page, once the partner has confirmed it. Tickets and other files from the partner are there too. Open the voucher once before you leave, to be sure that it is on your phone when you have no signal.',
      'id', 'Di halaman pesanan, setelah mitra mengonfirmasinya. Tiket dan berkas lain dari mitra juga ada di sana. Buka voucher sekali sebelum berangkat, agar pasti tersimpan di ponsel saat tidak ada sinyal.')),
  (gen_random_uuid(), 'trip',
    jsonb_build_object(
      'en', 'What works without internet?',
      'id', 'Apa saja yang bisa dipakai tanpa internet?'),
    jsonb_build_object(
      'en', E'Prayer times, qibla, the Quran, Iqra and manasik all work offline. So do the orders you have opened before, and these answers.\n\nBooking, paying and videos need a connection. A chat message written offline is sent once you are connected again.',
      'id', E'Jadwal salat, kiblat, Al-Qur’an, Iqra, dan manasik tetap bisa dipakai saat offline. Begitu pula pesanan yang pernah Anda buka dan tanya jawab ini.\n\nMemesan, membayar, dan menonton video memerlukan koneksi. Pesan chat yang ditulis saat offline terkirim begitu Anda tersambung lagi.')),
  (gen_random_uuid(), 'trip',
    jsonb_build_object(
      'en', 'What should I do in an emergency?',
      'id', 'Apa yang harus dilakukan dalam keadaan darurat?'),
    jsonb_build_object(
      'en', 'Do not wait for a chat reply. Call 911 in Makkah or Madinah, or go to the nearest officer, and tell your group’s leader. More emergency numbers are under Health in Umrah Mode.',
      'id', 'Jangan menunggu balasan chat. Telepon 911 di Makkah atau Madinah, atau datangi petugas terdekat, lalu kabari ketua rombongan Anda. Nomor darurat lainnya ada di bagian Kesehatan pada Mode Umrah.')),
  (gen_random_uuid(), 'account',
    jsonb_build_object(
      'en', 'My sign-in code has not arrived. What can I do?',
      'id', 'Kode masuk (OTP) tidak kunjung datang?'),
    jsonb_build_object(
      'en', E'Check that the address or number is right, and look in your spam folder. You can ask for a new code after 60 seconds, and each is good for 10 minutes. Abroad, an Indonesian number gets SMS only with roaming, so add an e-mail address to your profile before you leave.\n\nNever give your code (OTP) to anyone. Our team will not ask for it.',
      'id', E'Pastikan alamat atau nomornya benar, dan periksa folder spam. Kode baru bisa diminta setelah 60 detik, dan setiap kode berlaku 10 menit. Di luar negeri, nomor Indonesia hanya menerima SMS jika roaming aktif, jadi tambahkan e-mail di profil sebelum berangkat.\n\nJangan berikan kode kepada siapa pun. Tim kami tidak pernah memintanya.')),
  (gen_random_uuid(), 'account',
    jsonb_build_object(
      'en', 'How do I download my data or delete my account?',
      'id', 'Bagaimana cara mengunduh data atau menghapus akun?'),
    jsonb_build_object(
      'en', 'Both are in the Dashboard’s menu, under Privacy. An account can be deleted once no order, refund or wallet balance is open. Your documents, chats and personal details are then erased. Records of payments are kept, without your name.',
      'id', 'Keduanya ada di menu Dasbor, pada bagian Privasi. Akun bisa dihapus jika tidak ada lagi pesanan aktif, pengembalian dana, atau saldo dompet. Dokumen, chat, dan data pribadi Anda lalu dihapus. Catatan pembayaran tetap disimpan tanpa nama Anda.'));
