name: Denver
aka: [Mile High City]
depth: short
country: US
region: north-america
timeZone: America/Denver
at: [39.7490, -104.9970]
categories: [city]
tagline: Brick warehouses facing the Rockies
expect: "Denver sits on the plains, a half-hour drive short of the mountains on its skyline. It is sunny, sporty and full of breweries. At 1,600 metres both sun and beer hit harder, and the weather can swing twenty degrees in a day."
highlights: [The sandstone bowl of Red Rocks, Native art at the Denver Art Museum, A drink in Union Station]
bestMonths: [5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [7, 8, 13, 16, 22, 29, 32, 31, 26, 19, 12, 7]
  lowC: [-7, -7, -2, 1, 7, 12, 16, 15, 10, 3, -3, -7]
  rainDays: [3, 4, 4, 6, 8, 6, 6, 6, 4, 4, 3, 3]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 30, accessMinutes: 7, advice: "A free shuttle runs along 16th Street and RTD buses reach City Park. Red Rocks needs a car or a ride app.", links: [[LoDo, Morrison, taxi, 35], [Civic Center, Morrison, taxi, 35], [RiNo, Morrison, taxi, 40], [City Park, Morrison, taxi, 45]] }
areas:
  - { name: LoDo, aka: [Downtown], at: [39.7520, -104.9990], stay: true, about: "Restored warehouses by the station." }
  - { name: Civic Center, at: [39.7370, -104.9880], about: "The Capitol and museum blocks." }
  - { name: RiNo, at: [39.7620, -104.9820], about: "Factories turned into taprooms." }
  - { name: City Park, at: [39.7430, -104.9520], about: "Leafy streets to the east." }
  - { name: Morrison, at: [39.6730, -105.2000], about: "The first foothills." }
hubs:
  - { name: Denver International Airport, is: airport, code: DEN, at: [39.8490, -104.6735], by: train, minutes: 50, how: "The A Line takes 37 minutes to Union Station." }
dishes:
  - { name: green chile, for: meal, about: "Pork and pepper stew, often poured over a burrito." }
  - { name: a bison burger, for: meal, about: "Leaner than beef and best left pink." }
  - { name: Rocky Mountain oysters, for: snack, about: "Sliced, fried bull's testicles." }
sights:
  - { name: Red Rocks Amphitheatre, is: landmark, area: Morrison, at: [39.6654, -105.2057], fame: 5, minutes: 120, tags: [nature, music, views], setting: outdoor, price: 0, hours: "07:00-16:30; Apr-Oct 07:00-13:30", best: morning, effort: moderate,
      why: "A stage between two giant slabs", about: "It is free to roam until crews set up for the night's concert." }
  - { name: Denver Art Museum, is: gallery, area: Civic Center, at: [39.7367, -104.9894], fame: 5, minutes: 150, tags: [art, architecture], setting: indoor, price: 3, hours: "Th-Tu 10:00-17:00", kids: great,
      why: "Indigenous art, old and new", about: "A tiled tower by Gio Ponti is bridged to Libeskind's titanium prow." }
  - { name: Union Station, is: landmark, area: LoDo, at: [39.7531, -105.0001], fame: 4, minutes: 35, tags: [architecture, local-life], setting: indoor, price: 0, hours: "07:00-23:00",
      why: "A waiting room people choose to wait in", about: "The old ticket windows now serve beer." }
  - { name: Denver Botanic Gardens, is: garden, area: City Park, at: [39.7321, -104.9600], fame: 4, minutes: 110, tags: [nature], setting: mixed, price: 2, hours: "09:00-16:00",
      why: "Prairie grasses and alpine crevices", about: "A concrete-ribbed tropical house covers the cold months." }
  - { name: Denver Museum of Nature & Science, is: museum, area: City Park, at: [39.7475, -104.9428], fame: 4, minutes: 160, tags: [science], setting: indoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Local dinosaurs and lumps of gold", about: "Its west terrace lines up the skyline with the peaks." }
  - { name: Colorado State Capitol, is: landmark, area: Civic Center, at: [39.7393, -104.9848], fame: 3, minutes: 60, tags: [history, views], setting: indoor, price: 0, hours: "Mo-Fr 10:00-16:00; Jan 1,Jul 4 off", effort: moderate,
      why: "The step that is exactly a mile high", about: "Tours climb into the gilded dome." }
  - { name: Meow Wolf Convergence Station, is: gallery, area: LoDo, at: [39.7408, -105.0157], fame: 4, minutes: 150, tags: [art], setting: indoor, price: 3, hours: "11:00-19:00", kids: great, book: advised,
      why: "Four alien worlds behind odd doors", about: "Hundreds of artists built it in a wedge between flyovers." }
  - { name: Clyfford Still Museum, is: gallery, area: Civic Center, at: [39.7364, -104.9903], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Nearly all of one painter's work", about: "He willed it to any city that would show nothing else." }
  - { name: Larimer Square, is: quarter, area: LoDo, at: [39.7478, -104.9993], fame: 3, minutes: 40, tags: [history, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The first block, under strings of bulbs", about: "It was saved from demolition in the 1960s." }
  - { name: RiNo murals, is: quarter, area: RiNo, at: [39.7605, -104.9835], fame: 3, minutes: 70, tags: [art, nightlife], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Painted alleys between breweries", about: "Begin behind Larimer Street at 27th." }
  - { name: Molly Brown House, is: museum, area: Civic Center, at: [39.7375, -104.9807], fame: 2, minutes: 55, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:00",
      why: "Home of the unsinkable survivor", about: "She campaigned for miners and votes long after the Titanic." }
  - { name: Dinosaur Ridge, is: hike, area: Morrison, at: [39.6880, -105.1910], fame: 2, minutes: 90, tags: [science, nature], setting: outdoor, price: 0, hours: "09:00-16:00", kids: great, effort: moderate,
      why: "Footprints on a tilted ancient beach", about: "Walk the closed road or pay for the guided bus." }
eateries:
  - { name: Buckhorn Exchange, area: Civic Center, at: [39.7322, -105.0052], cuisine: [steakhouse], price: 4, serves: [dinner], hours: "17:00-21:00", book: advised,
      why: "Elk beneath 500 stuffed animals" }
  - { name: My Brother's Bar, area: LoDo, at: [39.7562, -105.0093], cuisine: [burgers], price: 1, serves: [lunch, dinner, drinks], hours: "Mo-Sa 11:00-23:00",
      why: "Burgers where Neal Cassady ran a tab" }
  - { name: Wynkoop Brewing Company, area: LoDo, at: [39.7534, -104.9985], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-21:30",
      why: "Colorado's first brewpub" }
  - { name: "City, O' City", area: Civic Center, at: [39.7367, -104.9845], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "10:00-22:00",
      why: "Seitan wings behind the Capitol" }
