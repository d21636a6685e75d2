language: portuguese
english: Portuguese is the common language, with English at southern beach lodges.
weekend: [6, 7]
money:
  cards: Cards work in Maputo and at lodges, and Visa most often.
  cash: Carry meticais elsewhere.
tipping:
  restaurants: Leave about 10% in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter 50 to 100 meticais.
emergency: { police: "119", ambulance: "117", fire: "198" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Serious cases go to South Africa. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are reliable only in cities. Bring all the medicine that you will need.
customs:
  greeting: Say bom dia and ask how someone is.
  dining: Seafood is cooked to order, so expect a wait.
  dress: Cover shoulders and knees in the Muslim north.
  shopHours: Most shops close on Saturday afternoon and Sunday.
  alcohol: The drinking age is 18.
  manners:
    - Carry your passport for police checks.
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: The southern beaches are mostly calm, but Cabo Delgado has an armed insurgency.
  night: Do not walk after dark, including on Maputo's seafront.
  tips:
    - Stay away from protests.
    - Cyclone season runs from November to April.
advisory:
  score: 2
  reason: The main concerns are crime and an insurgency in the north.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/mozambique", asOf: 2026-08 }
transport:
  taxis: Use Yango or a hotel taxi in Maputo, and avoid minibuses.
  driving: Traffic keeps to the left. Do not drive between towns after dark.
