export const authMessages = {
  languageName: 'Bahasa Indonesia',
  signIn: {
    title: 'Masuk ke Lacinota',
    subtitle: 'Kasir, stok, dan kas toko Anda.\nTetap jalan tanpa internet.',
    email: 'Email',
    emailPlaceholder: 'nama@email.com',
    sendCode: 'Kirim kode',
    haveCode: 'Saya sudah punya kode',
    hint: 'Tanpa kata sandi: kami kirim kode 6 angka ke email Anda. Pengguna baru juga mulai dari sini.',
  },
  code: {
    title: 'Masukkan kode',
    sentTo: 'Kode 6 angka sudah dikirim ke',
    label: 'Kode masuk',
    hint: 'Berlaku 10 menit. Cek juga folder spam.',
    submit: 'Masuk',
    retryIn: 'Coba lagi dalam {{seconds}} detik',
    resend: 'Kirim kode baru',
    resendIn: 'Kirim kode baru dalam {{seconds}} detik',
    resent: 'Kode baru sudah dikirim.',
  },
  signOut: {
    action: 'Keluar',
    title: 'Keluar dari akun ini?',
    message: 'Untuk masuk lagi Anda perlu internet dan kode dari email.',
    unsentTitle_one: '{{count}} catatan belum terkirim',
    unsentTitle_other: '{{count}} catatan belum terkirim',
    unsentMessage:
      'Catatan yang belum terkirim hanya ada di HP ini, dan baru dikirim setelah Anda masuk lagi di sini. Jangan hapus aplikasi sebelum itu.',
    confirmAnyway: 'Tetap keluar',
  },
  errors: {
    emailInvalid: 'Tulis alamat email lengkap, misalnya nama@email.com.',
    codeIncomplete: 'Masukkan 6 angka dari email.',
    wrongCode: 'Kode salah. Periksa email terbaru dari Lacinota.',
    codeExpired: 'Kode sudah kedaluwarsa. Minta kode baru.',
    tooManyAttempts: 'Terlalu sering salah. Minta kode baru.',
    signInWait: 'Tunggu {{seconds}} detik, lalu coba lagi.',
    resendTooSoon:
      'Kode baru saja dikirim. Tunggu {{retryAfterSeconds}} detik untuk meminta lagi.',
    mailFailed: 'Email tidak bisa dikirim. Periksa alamatnya, lalu coba lagi.',
    ownerMustSignOut:
      'Pemilik harus keluar dulu sebelum orang lain memakai HP ini.',
  },
};
