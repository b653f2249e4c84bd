export const employeesMessages = {
  title: 'Karyawan',
  offline: 'Mengelola karyawan butuh internet. Kasir tetap bisa dipakai.',
  empty: {
    title: 'Belum ada karyawan',
    message:
      'Undang kasir lewat email, lalu pilih apa yang boleh dilihat dan dilakukannya.',
  },
  badges: {
    you: 'Anda',
    invited: 'Diundang',
    deactivated: 'Nonaktif',
    stores: '{{storeCount}} toko',
  },
  invite: {
    title: 'Undang karyawan',
    submit: 'Kirim undangan',
    sent: 'Undangan terkirim ke {{email}}.',
    mailFailed:
      'Email undangan gagal terkirim, tetapi {{email}} sudah bisa masuk.',
  },
  edit: {
    title: 'Karyawan',
    saved: 'Tersimpan. Berlaku begitu HP-nya tersambung.',
    resend: 'Undang lagi',
    deactivate: 'Nonaktifkan',
    reactivate: 'Aktifkan lagi',
    deactivated: '{{name}} dinonaktifkan.',
    reactivated: '{{name}} aktif lagi.',
  },
  fields: {
    nameHint: 'Tercetak di struk dan tampil di laporan.',
    emailHint: 'Dipakai karyawan untuk masuk ke Lacinota.',
    role: 'Peran',
    stores: 'Toko',
  },
  roleHints: {
    cashier:
      'Selalu boleh menjual, menerima pembayaran, mencetak struk, dan mencatat pelanggan.',
    owner:
      'Bisa melihat dan mengubah semuanya, termasuk modal, laba, dan karyawan.',
  },
  grantGroups: {
    till: 'Di kasir',
    viewing: 'Boleh melihat',
    recording: 'Boleh mencatat',
  },
  grants: {
    discounts: {
      label: 'Diskon',
      hint: 'Per barang atau per transaksi',
    },
    priceChanges: {
      label: 'Ubah harga',
      hint: 'Termasuk menjual barang manual',
    },
    quickAdd: {
      label: 'Tambah produk cepat',
      hint: 'Menambah produk baru saat berjualan',
    },
    returns: {
      label: 'Retur',
      hint: 'Menerima barang dan mengembalikan uang',
    },
    dashboard: {
      label: 'Beranda',
      hint: 'Omzet dan produk terlaris',
    },
    transactions: {
      label: 'Transaksi',
      hint: 'Riwayat penjualan toko',
    },
    productList: {
      label: 'Daftar produk',
      hint: 'Harga jual dan stok',
    },
    salesReports: {
      label: 'Laporan penjualan',
      hint: 'Tanpa modal dan laba',
    },
    stockAdjustments: {
      label: 'Penyesuaian stok',
      hint: 'Termasuk stok opname',
    },
    suppliers: {
      label: 'Pemasok',
      hint: 'Nama dan kontak pemasok',
    },
    cashEntries: {
      label: 'Pemasukan dan pengeluaran',
      hint: 'Hanya melihat catatannya sendiri',
    },
  },
  ownerOnly: {
    title: 'Hanya untuk pemilik',
    message:
      'Harga modal, laba, pembelian, saldo kas, pembatalan transaksi, karyawan, dan pengaturan toko.',
  },
  promotion: {
    title: 'Jadikan {{name}} pemilik?',
    message:
      'Pemilik bisa melihat modal dan laba, mengekspor semua data, dan mengelola karyawan.',
    confirm: 'Jadikan pemilik',
  },
  deactivation: {
    title: 'Nonaktifkan {{name}}?',
    message:
      'Aksesnya ke semua toko Anda dicabut. Penjualannya tetap ada, dan yang belum terkirim akan menunggu persetujuan Anda.',
    confirm: 'Ya, nonaktifkan',
  },
  errors: {
    employeeStoreRequired: 'Pilih minimal satu toko.',
    alreadyMember:
      'Email ini sudah jadi karyawan. Ubah aksesnya dari daftar karyawan.',
    employeeNotFound: 'Orang ini bukan lagi karyawan toko ini.',
    creatorProtected:
      'Pembuat toko selalu menjadi pemilik dan tidak bisa dinonaktifkan.',
    cannotChangeOwnAccess: 'Akses Anda hanya bisa diubah oleh pemilik lain.',
  },
};
