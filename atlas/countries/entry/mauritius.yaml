in: MU
source: { name: Mauritius Passport and Immigration Office, url: "https://passport.govmu.org", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Fill in the online arrival form before you fly. Have a return or onward ticket to show.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
