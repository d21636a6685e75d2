english: English is official, and many people also speak Kwéyòl.
weekend: [6, 7]
money:
  cards: Cards work in resorts and larger businesses.
  cash: US dollars are accepted, with change in East Caribbean dollars.
tipping:
  restaurants: Restaurants usually add 10%, and a little more is welcome.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "999", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Tap water is treated, but drink bottled after heavy rain.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: Serious cases are flown to Martinique or beyond. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in Castries, Rodney Bay and the larger towns.
customs:
  greeting: Say good morning before asking anything.
  dining: Friday night brings street food and music to Gros Islet.
  dress: Cover swimwear in town. Camouflage clothing is illegal.
  shopHours: Most shops close on Saturday afternoon and Sunday.
  alcohol: Spiced rum from stalls is very strong.
  manners:
    - Ask before photographing people.
safety:
  overview: Most visits are trouble-free, though robberies occur.
  night: Take a taxi after dark, above all in Castries.
  tips:
    - Climb the Pitons only with a guide.
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/saint-lucia", asOf: 2026-08 }
transport:
  taxis: Licensed taxis have light blue TX plates and no meters.
  driving: Traffic keeps to the left. Roads are steep and winding, and hire firms sell the local permit.
