export const importMessages = {
  title: 'Impor Produk',
  picker: {
    choose: 'Pilih berkas',
    hint: 'Excel (.xlsx, .xls) atau CSV, paling banyak {{maxRowCount}} produk',
    reading: 'Membaca berkas…',
    change: 'Ganti',
    changeLabel: 'Ganti berkas',
    intro:
      'Pakai daftar harga Anda apa adanya, termasuk hasil ekspor aplikasi kasir lain. Cukup ada kolom nama dan harga jual. Anda memeriksanya dulu sebelum disimpan.',
  },
  files: {
    title: 'Belum punya berkas?',
    template: 'Simpan templat',
    templateHint: 'Berkas Excel kosong yang siap diisi',
    templateName: 'templat-produk',
    export: 'Ekspor daftar produk',
    exportHint: 'Ubah banyak harga di Excel, lalu impor lagi',
    exportName: 'produk-{{day}}',
    sheetName: 'Produk',
    yes: 'Ya',
    no: 'Tidak',
    partsTitle: 'Simpan {{fileCount}} berkas',
    partsHint: 'Simpan tiap berkas, lalu impor satu per satu.',
    part: 'Berkas {{number}}',
    partRange: 'Produk ke-{{first}} sampai {{last}}',
    partShared: 'Sudah dibagikan',
  },
  tooManyRows: {
    title: 'Daftar ini terlalu panjang',
    split: 'Simpan per {{maxRowCount}} produk',
  },
  fields: {
    name: 'Nama Produk',
    sellPrice: 'Harga Jual',
    costPrice: 'Harga Modal',
    stockQty: 'Stok',
    minStock: 'Stok Minimum',
    sku: 'SKU',
    barcode: 'Barcode',
    category: 'Kategori',
    unit: 'Satuan',
    trackStock: 'Lacak Stok',
    variant: 'Varian',
    variant2: 'Varian 2',
    variant3: 'Varian 3',
  },
  columns: {
    title: 'Kolom',
    sheet: 'Lembar',
    sheetHint: 'Berkas ini punya beberapa lembar. Impor satu per satu.',
    edit: 'Ubah kolom',
    editHint: 'Pilih kolom di berkas untuk tiap isian.',
    none: 'Tidak diimpor',
    byUnit: 'Sesuai satuan tiap baris',
    byUnitHint: 'Baris bersatuan kg memakai kolom harga kg, dan seterusnya',
    unnamed: 'Kolom {{letter}}',
    named: '{{header}} ({{letter}})',
    question: 'Kolom mana yang dipakai?',
    questionHint:
      'Judul kolomnya tidak dikenali, atau ada beberapa yang cocok. Pilih di bawah ini.',
  },
  numbers: {
    title: 'Cara membaca angka',
    question: '{{field}}: “{{example}}” dibaca sebagai',
  },
  existing: {
    title: 'Produk yang sudah ada',
    updateStock: 'Ganti stok dengan angka di berkas',
    updateStockHint:
      'Dicatat sebagai stok opname saat ini. Penjualan sejak berkas dibuat tidak dikurangkan.',
    updateCost: 'Ganti harga modal dengan angka di berkas',
    updateCostHint: 'Berlaku mulai sekarang. Laba yang lalu tidak berubah.',
  },
  rows: {
    title: 'Pratinjau',
    number: 'Baris {{rowNumber}}',
    unnamed: '(tanpa nama)',
    filter: '{{label}} ({{rowCount}})',
    value: '{{field}} {{value}}',
    change: '{{field}}: {{before}} → {{after}}',
    restored: 'Dipulihkan dari arsip',
    lowPrices_one:
      '{{count}} produk berharga 0 atau hampir 0. Periksa kolom harga jualnya.',
    lowPrices_other:
      '{{count}} produk berharga 0 atau hampir 0. Periksa kolom harga jualnya.',
    totalsSkipped: 'Baris total dilewati: {{rowNumbers}}.',
    empty: 'Tidak ada produk di kolom ini',
    emptyHint: 'Ubah kolomnya, atau pilih berkas lain.',
  },
  status: {
    all: 'Semua',
    new: 'Baru',
    update: 'Diperbarui',
    unchanged: 'Tidak berubah',
    invalid: 'Bermasalah',
    warning: 'Perlu dicek',
  },
  submit: {
    label_one: 'Impor {{count}} produk',
    label_other: 'Impor {{count}} produk',
    nothing: 'Tidak ada yang diimpor',
    skipped_one: '{{count}} baris bermasalah akan dilewati.',
    skipped_other: '{{count}} baris bermasalah akan dilewati.',
    offline:
      'Tidak ada koneksi. Pratinjau tetap di sini; impor lagi setelah tersambung.',
  },
  summary: {
    title: 'Impor selesai',
    created: 'Produk baru',
    updated: 'Produk diperbarui',
    skipped: 'Baris dilewati',
    skippedTitle: 'Baris yang perlu diperbaiki',
    skippedHint:
      'Perbaiki baris ini, lalu impor berkasnya lagi. Produk yang sudah masuk tidak menjadi ganda.',
    importAnother: 'Impor berkas lain',
  },
  problems: {
    required: '{{field}} kosong.',
    tooLong: '{{field}} lebih dari {{maxLength}} karakter.',
    numberInvalid: '{{field}} “{{value}}” tidak terbaca sebagai angka.',
    numberNegative: '{{field}} “{{value}}” kurang dari 0.',
    numberTooPrecise:
      '{{field}} “{{value}}” punya terlalu banyak angka desimal.',
    numberTooLarge: '{{field}} “{{value}}” terlalu besar.',
    otherCurrency: '{{field}} “{{value}}” bukan dalam mata uang toko ini.',
    thousandsLost:
      '{{field}} “{{value}}” sepertinya kehilangan ribuannya. Tulis lengkap tanpa titik, misalnya 15000.',
    codeDigitsLost:
      '{{field}} “{{value}}” dipotong oleh Excel. Ubah format kolomnya menjadi Teks, lalu ketik ulang.',
    flagInvalid: '{{field}} “{{value}}” harus Ya atau Tidak.',
    formulaError: '{{field}} berisi rumus yang tidak ada hasilnya.',
    skuRepeated: 'SKU “{{value}}” sudah dipakai di baris {{rowNumber}}.',
    extraCells:
      'Isinya lebih banyak daripada judul kolom. Beri tanda kutip pada nama atau harga yang berisi koma.',
    rounded: '{{field}} “{{value}}” dibulatkan.',
    priceVeryLow: '{{field}} hanya {{value}}. Pastikan sudah benar.',
  },
  errors: {
    importFileTooLarge:
      'Berkas lebih dari {{maxMegabytes}} MB. Hapus gambar dan lembar lain, atau simpan sebagai CSV.',
    importUnpacksTooLarge:
      'Isi berkas lebih dari {{maxMegabytes}} MB setelah dibuka. Salin daftarnya ke berkas baru, atau simpan sebagai CSV.',
    importFileBroken:
      'Berkas rusak atau tidak lengkap. Unduh lagi, atau simpan ulang dari Excel.',
    importFileUnsupported:
      'Ini bukan berkas Excel atau CSV. Simpan daftarnya sebagai .xlsx, .xls, atau .csv.',
    importFileEncrypted:
      'Berkas dikunci dengan kata sandi. Simpan salinannya tanpa kata sandi.',
    importFileEmpty: 'Tidak ada baris produk di berkas ini.',
    importFileUnreadable:
      'Berkas tidak bisa dibuka. Unduh dulu ke HP, lalu pilih lagi.',
    importQuoteUnclosed:
      'Tanda kutip di baris {{rowNumber}} tidak ditutup dengan benar. Perbaiki, lalu pilih berkasnya lagi.',
    importTooManyRows:
      'Berkas berisi {{rowCount}} baris produk. Sekali impor paling banyak {{maxRowCount}}, jadi tidak ada yang diimpor.',
    importProductsUnsent:
      'Ada perubahan produk di HP ini yang belum terkirim. Kirim dulu agar produk tidak menjadi ganda.',
    importNothingToExport: 'Toko ini belum punya produk untuk diekspor.',
  },
};
