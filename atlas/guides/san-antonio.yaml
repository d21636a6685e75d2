name: San Antonio
depth: short
country: US
region: north-america
timeZone: America/Chicago
at: [29.4245, -98.4890]
categories: [city]
tagline: Spanish missions along a sunken river
expect: "The most Mexican of big American cities grew from five Franciscan missions, one of which became the Alamo. A shaded river path runs below the streets, touristy in the middle and peaceful at either end. It is good value and easy with children, but very hot from June to September."
highlights: [The Alamo's battered church, Cypress shade on the River Walk, The carved front of Mission San José]
bestMonths: [3, 4, 10, 11, 12]
nights: [2, 3]
climate:
  highC: [17, 20, 23, 27, 30, 34, 35, 36, 32, 28, 22, 18]
  lowC: [5, 7, 11, 15, 19, 23, 24, 24, 21, 16, 10, 6]
  rainDays: [4, 4, 5, 4, 6, 5, 4, 3, 5, 5, 4, 4]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 32, accessMinutes: 7, advice: "Walk the river downtown. VIA buses, hire bikes and ride apps reach the missions and the Broadway museums." }
areas:
  - { name: Downtown, at: [29.4240, -98.4900], stay: true, about: "Hotels round the river's horseshoe bend." }
  - { name: Pearl, at: [29.4415, -98.4800], stay: true, about: "A converted brewery upriver." }
  - { name: Brackenridge, at: [29.4660, -98.4660], about: "Parks and museums along Broadway." }
  - { name: Mission Reach, at: [29.3750, -98.4850], about: "The restored river to the south." }
hubs:
  - { name: San Antonio Airport, is: airport, code: SAT, at: [29.5285, -98.4730], by: taxi, minutes: 20, how: "Cabs come straight down Highway 281." }
dishes:
  - { name: puffy tacos, for: meal, about: "Fresh corn dough fried until it balloons." }
  - { name: barbacoa, for: meal, about: "Steamed beef cheek, a weekend breakfast with red soda." }
  - { name: pan dulce, for: snack, about: "Sugar-crusted Mexican buns." }
sights:
  - { name: The Alamo, aka: [Alamo Mission], is: landmark, area: Downtown, at: [29.4257, -98.4861], fame: 5, minutes: 80, tags: [history], setting: mixed, price: 0, hours: "09:00-17:30", book: advised, best: morning,
      why: "The last stand of 1836", about: "The church needs a free timed ticket, and building work surrounds the plaza." }
  - { name: River Walk, aka: [San Antonio River Walk], is: quarter, area: Downtown, at: [29.4238, -98.4885], fame: 5, minutes: 75, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Stone bridges and mariachis", about: "The paths have no railings, so hold on to small children." }
  - { name: Mission San José, is: church, area: Mission Reach, at: [29.3620, -98.4797], fame: 5, minutes: 75, tags: [history, architecture], setting: outdoor, price: 0, hours: "09:00-17:00; Jan 1 off",
      why: "What the Alamo once looked like", about: "Walls, granary and mill survive round a baroque parish church." }
  - { name: Mission Concepción, is: church, area: Mission Reach, at: [29.3905, -98.4915], fame: 4, minutes: 35, tags: [history, art], setting: mixed, price: 0, hours: "09:00-17:00; Jan 1 off",
      why: "Unrestored since 1755", about: "Patches of fresco remain in the side rooms." }
  - { name: River barge cruise, is: boat, area: Downtown, at: [29.4232, -98.4870], fame: 4, minutes: 50, tags: [views, history], setting: outdoor, price: 2, hours: "10:00-21:00", kids: great,
      why: "The loop, sitting down", about: "Pilots narrate a circuit of about 35 minutes." }
  - { name: Pearl Brewery, aka: [The Pearl], is: quarter, area: Pearl, at: [29.4425, -98.4797], fame: 4, minutes: 70, tags: [food, architecture], setting: mixed, price: 0, hours: "09:00-21:00",
      why: "Old machinery in a hotel lobby", about: "Farmers and makers set up on weekend mornings." }
  - { name: Market Square, aka: [El Mercado], is: market, area: Downtown, at: [29.4252, -98.4995], fame: 3, minutes: 50, tags: [shopping], setting: mixed, price: 0, hours: "10:00-18:00", best: morning,
      why: "Talavera pots and wrestling masks", about: "Tejano bands play between the halls on Saturdays." }
  - { name: San Fernando Cathedral, is: church, area: Downtown, at: [29.4245, -98.4940], fame: 3, minutes: 25, tags: [history, religion], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00",
      why: "Founded by Canary Islanders", about: "A marble chest by the door claims to hold the Alamo's dead." }
  - { name: Japanese Tea Garden, is: garden, area: Brackenridge, at: [29.4605, -98.4770], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "07:00-17:00", kids: great,
      why: "Koi and a waterfall in a quarry", about: "Prisoners built its stone paths in about 1918." }
  - { name: McNay Art Museum, is: gallery, area: Brackenridge, at: [29.4857, -98.4568], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "We-Sa 10:00-17:00; Su 12:00-17:00",
      why: "Gauguin round a tiled courtyard", about: "An oil heiress left her house as Texas's first modern art museum." }
  - { name: Witte Museum, is: museum, area: Brackenridge, at: [29.4618, -98.4672], fame: 3, minutes: 110, tags: [science, history], setting: indoor, price: 2, hours: "10:00-17:00; Su 12:00-17:00", kids: great,
      why: "Texan dinosaurs and vaqueros", about: "One gallery recreates the painted rock shelters of the Pecos." }
  - { name: Tower of the Americas, is: viewpoint, area: Downtown, at: [29.4190, -98.4836], fame: 3, minutes: 50, tags: [views], setting: mixed, price: 2, hours: "12:00-21:00", best: sunset,
      why: "A windy deck left from the 1968 fair", about: "The park at its foot has a very good playground." }
eateries:
  - { name: Mi Tierra, area: Downtown, at: [29.4250, -98.4990], cuisine: [tex-mex], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-22:00", kids: great,
      why: "Tinsel, mariachis and a bakery" }
  - { name: Schilo's, area: Downtown, at: [29.4237, -98.4882], cuisine: [german], price: 1, serves: [breakfast, lunch], hours: "08:00-14:00",
      why: "Split-pea soup and house root beer" }
  - { name: Boudro's, area: Downtown, at: [29.4241, -98.4885], cuisine: [texan], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", book: advised,
      why: "Guacamole made at your river table" }
  - { name: La Fonda on Main, area: Pearl, at: [29.4525, -98.4940], cuisine: [mexican], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00",
      why: "An oak-shaded patio since 1932" }
