export const shellMessages = {
  roles: {
    owner: 'Pemilik',
    cashier: 'Kasir',
  },
  drawer: {
    open: 'Buka menu',
    close: 'Tutup menu',
    greeting: 'Halo, {{name}}',
    groups: {
      selling: 'Penjualan',
      stock: 'Stok',
      money: 'Keuangan',
      manage: 'Kelola',
    },
  },
  syncCapsule: {
    label: 'Sinkronisasi: {{status}}',
    sent: 'Terkirim',
    loading: 'Memuat',
    offline: 'Offline',
    pending: '{{pendingCount}} belum terkirim',
  },
  banners: {
    clockAhead:
      'Jam HP ini terlalu cepat. Aktifkan tanggal dan waktu otomatis di pengaturan HP.',
    clockBehind:
      'Jam HP ini terlambat. Aktifkan tanggal dan waktu otomatis di pengaturan HP.',
    dismiss: 'Mengerti',
    updateNeeded:
      'Perbarui Lacinota. Ada data dari versi yang lebih baru yang belum ikut terhitung di HP ini.',
    signInNeeded:
      'Sesi Anda berakhir. Penjualan tetap tersimpan di HP ini dan dikirim setelah Anda masuk lagi.',
    signInAgain: 'Masuk lagi',
  },
  firstSync: {
    title: 'Menyiapkan {{storeName}}',
    message:
      'Mengunduh produk dan harga. Setelah ini kasir bisa dipakai tanpa internet.',
    offline: 'Tidak ada koneksi. Unduhan berlanjut begitu HP tersambung lagi.',
  },
  history: {
    title: 'Riwayat masih dimuat',
    message:
      'Stok dan laporan tampil setelah semua riwayat toko sampai di HP ini. Kasir sudah bisa dipakai.',
    offline:
      'Tidak ada koneksi. Stok dan laporan menunggu sisa riwayat toko. Kasir tetap bisa dipakai.',
  },
  crash: {
    title: 'Layar ini bermasalah',
    message: 'Keranjang dan data yang sudah tersimpan tetap aman.',
  },
  missingSettings: {
    title: 'Aplikasi belum dikonfigurasi',
    message:
      'Isi pengaturan berikut di berkas .env (contohnya ada di .env.example), lalu build ulang aplikasi.',
    missing: 'Belum diisi',
    invalid: 'Formatnya salah',
  },
  errors: {
    noConnection: 'Tidak ada koneksi. Periksa internet, lalu coba lagi.',
    serverError: 'Server sedang bermasalah. Tunggu sebentar, lalu coba lagi.',
    invalidRequest:
      'Server menolak data ini. Periksa isinya atau perbarui aplikasi.',
    unauthenticated: 'Sesi Anda berakhir. Masuk lagi untuk melanjutkan.',
    permissionDenied:
      'Anda tidak punya akses untuk ini. Minta ke pemilik toko.',
    rateLimited: 'Terlalu banyak percobaan. Coba lagi nanti.',
  },
};
