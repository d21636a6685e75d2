language: serbian
english: English is common on the coast and less so inland.
weekend: [6, 7]
money:
  cards: Cards work in resorts, but not in many small cafés and guesthouses.
  cash: Montenegro uses the euro. Carry coins for bus luggage fees.
  taxes: A small nightly tourist tax is paid when your host registers you.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "122", ambulance: "124", fire: "123", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is generally safe, though on the coast it can turn salty or cloudy.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Hospitals are limited outside Podgorica. Expect to pay first and claim on your insurance.
  pharmacies: A pharmacy is an apoteka.
customs:
  greeting: Shake hands and say dobar dan.
  dining: Fish is priced by the kilo, and meals are unhurried.
  dress: Cover shoulders and knees in monasteries.
  shopHours: Nearly all shops, including supermarkets, shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - See that your host registers you within 24 hours.
    - Take care with talk of Serbia and national identity.
safety:
  overview: Montenegro is generally safe, and its mountain roads are the main risk.
  night: Coastal towns are busy and safe late.
  tips:
    - Watch for pickpockets in Kotor and Budva in summer.
    - EU roaming may not apply, so check your phone plan.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/montenegro", asOf: 2026-08 }
transport:
  taxis: There is no Uber. Ring a taxi firm or agree the fare.
  driving: Traffic keeps to the right. Keep headlights on, and expect summer jams on the coast.
  trains: A scenic line runs from Bar through Podgorica towards Belgrade.
