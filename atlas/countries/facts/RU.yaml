language: russian
english: English is limited, even in Moscow, so learn to read Cyrillic.
weekend: [6, 7]
money:
  cards: Foreign Visa, Mastercard and American Express cards do not work at all.
  cash: Bring all your money in clean US dollars to change at a bank.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: Round a taxi fare up.
  hotels: A small note is enough for a porter.
emergency: { police: "102", ambulance: "103", fire: "101", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: City private clinics are good, but most travel insurance is void here.
  pharmacies: A pharmacy is an apteka, and some Western brands are unavailable.
  medicines: Cannabis products bring prison terms. Declare strong medicines with a translated prescription.
customs:
  greeting: Shake hands, but never across a doorstep.
  dining: Leave your coat in the cloakroom, and expect toasts.
  dress: Women cover their hair in churches.
  shopHours: Shops open daily until late.
  alcohol: The drinking age is 18. Shops stop selling by 11 pm.
  manners:
    - Criticising the army or the war is a crime, online too.
    - Showing LGBT symbols can lead to prosecution.
safety:
  overview: Foreigners have been jailed on false charges, drone strikes occur and consular help is limited.
  night: City centres are heavily policed at night.
  tips:
    - Dual citizens are treated as Russian and may be conscripted.
    - Officers may search your phone.
    - Keep away from the Ukrainian border and the North Caucasus.
advisory:
  score: 4
  reason: The main concerns are arbitrary arrest and the effects of the war with Ukraine.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/russia", asOf: 2026-08 }
transport:
  taxis: Yandex Go is the usual app, and you can pay in cash.
  driving: Traffic keeps to the right. Police checks are frequent.
  trains: You need your passport to board long-distance trains.
