language: german
english: English is widely spoken in cities, and less in the rural east.
weekend: [6, 7]
money:
  cards: Cards are common, but some bakeries, bars and restaurants take only cash or a German Girocard.
  cash: Keep €50 on you, and coins for toilets.
  taxes: Prices include VAT. Most bottles carry a deposit, which supermarket machines refund.
tipping:
  restaurants: Add 5 to 10% by telling the waiter the total as you pay.
  taxis: Round a taxi fare up by about 10%.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "110", ambulance: "112", fire: "112", note: "For a doctor out of hours, ring 116 117." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Restaurants expect you to buy bottled.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: Even painkillers are sold only at an Apotheke, marked by a red A.
customs:
  greeting: Shake hands and say Guten Tag.
  dining: Splitting the bill is normal, and so is sharing a table in a beer hall.
  dress: Dress is casual. Saunas are nude.
  shopHours: Nearly all shops shut on Sundays, except at main stations.
  alcohol: The age is 16 for beer and wine and 18 for spirits.
  manners:
    - Wait for the green man, and keep out of cycle lanes.
    - Nazi symbols and salutes are crimes, even as a joke.
safety:
  overview: Germany is generally safe, with pickpockets at stations and Christmas markets.
  night: Cities are safe late, though streets around main stations can be rough.
  tips:
    - Validate your ticket where required, since inspectors fine visitors too.
    - Keep bags in sight on trains.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/germany", asOf: 2026-08 }
transport:
  taxis: Taxis are metered, and Freenow and Uber work in big cities.
  driving: Traffic keeps to the right. Many city centres need a green emissions sticker.
  trains: Deutsche Bahn is cheaper booked ahead. Delays are common, so leave time to change.
  bags: Main stations have lockers.
