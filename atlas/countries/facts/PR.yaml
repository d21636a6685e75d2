language: spanish
english: English is widely spoken in San Juan, and less in the mountains.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Keep US dollars for roadside kiosks and power cuts.
  taxes: Sales tax of 11.5% is added at the till.
tipping:
  restaurants: Leave 18 to 20% in restaurants.
  taxis: Add about 15% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe, except after storms.
  vaccines: No vaccinations are required. Dengue occurs, so use insect repellent by day.
  care: Hospitals are good in San Juan and charge US prices.
  pharmacies: Walgreens and CVS are common.
customs:
  greeting: Friends kiss once on the cheek.
  dining: Say buen provecho to people who are eating.
  dress: Keep swimwear for the beach, and dress up at night.
  shopHours: Shops open daily, with shorter Sunday hours.
  alcohol: The drinking age is 18. Street drinking is banned in Old San Juan.
  manners:
    - Puerto Ricans are US citizens, and the island's status divides opinion.
safety:
  overview: Tourist areas are generally safe, with some theft from cars.
  night: Keep to busy streets, and avoid La Perla after dark.
  tips:
    - Rip currents at Condado beach are deadly.
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/puerto-rico", asOf: 2026-08 }
transport:
  taxis: Uber works around San Juan, and airport taxis have fixed fares.
  driving: Traffic keeps to the right. Distances are in kilometres, but speeds in miles an hour.
