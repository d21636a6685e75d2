language: serbian
english: English is widely spoken in Belgrade and Novi Sad. Many signs are in Cyrillic.
weekend: [6, 7]
money:
  cards: Cards work in most city businesses.
  cash: Carry dinars for bakeries and taxis. Exchange offices, marked menjačnica, give fair rates.
tipping:
  restaurants: Leave about 10% in cash.
  taxis: Round a taxi fare up.
  hotels: Give a porter about 200 dinars.
emergency: { police: "192", ambulance: "194", fire: "193" }
health:
  isTapWaterSafe: true
  water: Tap water is safe in Belgrade and Novi Sad, but not in parts of rural Vojvodina or in Zrenjanin.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Private clinics in Belgrade are good. Expect to pay first and claim on your insurance.
  pharmacies: A pharmacy is an apoteka.
customs:
  greeting: Shake hands. Friends kiss three times.
  dining: Portions are large, and the one who invites pays.
  dress: Cover shoulders and knees in churches.
  shopHours: City shops open late, with shorter hours on Sundays.
  alcohol: The drinking age is 18. Meet each person's eye in a toast.
  smoking: Smoking is still common inside cafés and restaurants.
  manners:
    - Kosovo and the 1999 bombing are sensitive subjects.
    - Your host must register you within 24 hours.
safety:
  overview: Serbia is generally safe, though protests and football matches can turn violent.
  night: Belgrade is lively and mostly safe late.
  tips:
    - Stay away from demonstrations.
    - Get a fixed-price taxi voucher at Belgrade airport.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/serbia", asOf: 2026-08 }
transport:
  taxis: There is no Uber. Book with a firm such as Pink or Naxis.
  driving: Traffic keeps to the right. Motorways have tolls, and headlights stay on.
  trains: A fast train links Belgrade and Novi Sad. Elsewhere buses are quicker.
