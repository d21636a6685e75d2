language: french
english: French, Somali and Afar are spoken, and little English.
weekend: [5, 6]
money:
  cards: Only a few top hotels take cards.
  cash: Carry Djibouti francs.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "17", ambulance: "19", fire: "18" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Care is limited outside the capital. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the capital.
customs:
  greeting: Let a woman offer her hand first.
  dining: Eat and pass food with your right hand.
  dress: Cover shoulders and knees.
  shopHours: Shops close in the afternoon and on Fridays.
  alcohol: Hotels serve alcohol, but public drunkenness can mean prison.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: The capital is fairly calm, but avoid the Eritrean and Somali borders.
  night: Take a taxi after dark.
  tips:
    - Summer heat is extreme.
advisory:
  score: 2
  reason: The main concerns are crime and the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/djibouti", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the right. Go into the desert with a guide.
