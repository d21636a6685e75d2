in: KR
source: { name: Korea Electronic Travel Authorization, url: "https://www.k-eta.go.kr", asOf: 2026-02 }
rules:
  - entry: eta
    days: 90
    note: Apply for a K-ETA at least three days ahead, unless a temporary waiver covers your passport and dates.
    passports: eu AU BR CH GB JP MX NO NZ SG US
  - entry: eta
    days: 30
    note: Apply for a K-ETA at least three days ahead.
    passports: ZA
  - entry: eta
    days: 180
    note: Apply for a K-ETA at least three days ahead, unless a temporary waiver covers your dates.
    passports: CA
  - entry: visa
    note: Jeju has its own visa waiver if you fly there directly from abroad.
    passports: CN IN
