/** What people also call a town or a region. */
export const otherNames: Record<string, string[] | undefined> = Object.fromEntries(
  `Makkah: Mekah, Mekkah, Mecca, Makah; Madinah: Medina, Medinah, Madina; Jeddah: Jedah, Jiddah; Ta’if: Thaif, Thoif;
  Singapore: Singapura; Cairo: Kairo; George Town: Penang; The Hague: Den Haag;
  Aceh Barat Daya: Abdya; Pematangsiantar: Siantar; Tapanuli Selatan: Tapsel; Tapanuli Tengah: Tapteng;
  Tapanuli Utara: Taput; Mandailing Natal: Madina; Serdang Bedagai: Sergai; 
  Padang Lawas Utara: Paluta; Labuhanbatu Selatan: Labusel; Labuhanbatu Utara: Labura; Humbang Hasundutan: Humbahas;
  Toba: Tobasa; Pesisir Selatan: Pessel; Pasaman Barat: Pasbar; Lima Puluh Kota: 50 Kota; Indragiri Hilir: Inhil;
  Indragiri Hulu: Inhu; Rokan Hilir: Rohil; Rokan Hulu: Rohul; Kuantan Singingi: Kuansing;
  Tanjung Jabung Barat: Tanjabbar, Tanjab Barat; Tanjung Jabung Timur: Tanjabtim, Tanjab Timur;
  Ogan Komering Ulu: OKU; Ogan Komering Ilir: OKI; Ogan Komering Ulu Timur: OKU Timur;
  Ogan Komering Ulu Selatan: OKU Selatan; Penukal Abab Lematang Ilir: PALI; Musi Banyuasin: Muba;
  Musi Rawas Utara: Muratara; Lampung Selatan: Lamsel; Lampung Tengah: Lamteng; Lampung Timur: Lamtim;
  Lampung Utara: Lampura; Lampung Barat: Lambar; Tulang Bawang Barat: Tubaba; Belitung Timur: Beltim;
  Jakarta: DKI, DKI Jakarta; Jakarta Pusat: Jakpus; Jakarta Utara: Jakut; Jakarta Barat: Jakbar;
  Jakarta Selatan: Jaksel; Jakarta Timur: Jaktim; Tangerang Selatan: Tangsel; Bandung Barat: KBB; Surakarta: Solo;
  Yogyakarta: Jogja, Jogjakarta, Yogya; Lombok Barat: Lobar; Lombok Tengah: Loteng; Lombok Timur: Lotim;
  Timor Tengah Selatan: TTS; Timor Tengah Utara: TTU; Flores Timur: Flotim; Manggarai Barat: Mabar;
  Kotawaringin Barat: Kobar; Kotawaringin Timur: Kotim; Barito Selatan: Barsel; Barito Timur: Bartim;
  Barito Utara: Barut; Barito Kuala: Batola; Hulu Sungai Selatan: HSS; Hulu Sungai Tengah: HST;
  Hulu Sungai Utara: HSU; Tanah Bumbu: Tanbu; Tanah Laut: Tala; Kutai Kartanegara: Kukar; Kutai Timur: Kutim;
  Kutai Barat: Kubar; Penajam Paser Utara: PPU; Bolaang Mongondow: Bolmong; Bolaang Mongondow Utara: Bolmut;
  Bolaang Mongondow Timur: Boltim; Bolaang Mongondow Selatan: Bolsel; Minahasa Selatan: Minsel;
  Minahasa Utara: Minut; Kepulauan Siau Tagulandang Biaro: Sitaro; Parigi Moutong: Parimo;
  Banggai Kepulauan: Bangkep; Tojo Una Una: Touna; Makassar: Makasar, Ujung Pandang;
  Pangkajene dan Kepulauan: Pangkep; Sidenreng Rappang: Sidrap; Luwu Timur: Lutim; Luwu Utara: Lutra;
  Polewali Mandar: Polman; Konawe Selatan: Konsel; Konawe Utara: Konut; Kolaka Utara: Kolut; Kolaka Timur: Koltim;
  Maluku Tengah: Malteng; Seram Bagian Barat: SBB; Seram Bagian Timur: SBT; Halmahera Barat: Halbar;
  Halmahera Selatan: Halsel; Halmahera Tengah: Halteng; Halmahera Timur: Haltim; Halmahera Utara: Halut`
    .split(/;\s+/)
    .map((entry) => {
      const [name = '', ...others] = entry.split(/[:,] /);
      return [name, others];
    }),
);
