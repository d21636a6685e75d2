name: Salt Lake City
aka: [SLC]
depth: short
country: US
region: north-america
timeZone: America/Denver
at: [40.7660, -111.8910]
categories: [city]
tagline: A pioneer grid under the Wasatch
expect: "Mormon settlers numbered every street from their temple, and made the blocks very long. The city is now more mixed than its image, with good bars and canyons half an hour away. Much is shut on Sundays, and winter smog can sit in the valley for days."
highlights: [The organ in the Tabernacle, Dinosaurs at the natural history museum, The valley from Ensign Peak]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [4, 7, 13, 17, 23, 29, 34, 33, 27, 19, 10, 4]
  lowC: [-4, -2, 2, 5, 10, 15, 20, 19, 13, 6, 0, -4]
  rainDays: [7, 7, 7, 8, 7, 4, 3, 3, 4, 5, 6, 7]
closingDays: Dec 25 off
transport: { mode: car, kmh: 34, accessMinutes: 7, advice: "TRAX trams serve the airport, downtown and the university. A car is needed for the canyons.", links: [[Downtown, Brighton, car, 55], [Capitol Hill, Brighton, car, 60], [East Bench, Brighton, car, 50], [Liberty Wells, Brighton, car, 50]] }
areas:
  - { name: Downtown, at: [40.7670, -111.8920], stay: true, about: "The blocks round Temple Square." }
  - { name: Capitol Hill, at: [40.7820, -111.8880], about: "Steep streets to the north." }
  - { name: East Bench, at: [40.7610, -111.8270], about: "The university and its foothills." }
  - { name: Liberty Wells, at: [40.7460, -111.8740], about: "Bungalows round the main park." }
  - { name: Brighton, at: [40.6035, -111.5845], about: "The top of Big Cottonwood Canyon." }
hubs:
  - { name: Salt Lake City Airport, is: airport, code: SLC, at: [40.7850, -111.9830], by: tram, minutes: 30, how: "Take the TRAX Green Line, after a long walk from the gates." }
dishes:
  - { name: a pastrami burger, for: meal, about: "Greek-owned diners serve it with pink fry sauce." }
  - { name: funeral potatoes, for: meal, about: "A cheese casserole topped with cornflakes." }
  - { name: a dirty soda, for: drink, about: "Cola with coconut syrup, lime and cream." }
sights:
  - { name: Temple Square, is: square, area: Downtown, at: [40.7704, -111.8925], fame: 5, minutes: 70, tags: [religion, history], setting: outdoor, price: 0, hours: "09:00-21:00", everyDay: true,
      why: "Six granite spires, forty years' work", about: "The grounds of the Latter-day Saints' headquarters are open to all.", tip: "A public open house of the renovated temple is planned for April to October 2027, with reservations." }
  - { name: Salt Lake Tabernacle, is: church, area: Downtown, at: [40.7704, -111.8932], fame: 4, minutes: 40, tags: [music, architecture], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:00; Su 13:00-17:00",
      why: "You really can hear a pin drop", about: "Free organ recitals are usually at noon, or 14:00 on Sundays." }
  - { name: Natural History Museum of Utah, is: museum, area: East Bench, at: [40.7643, -111.8227], fame: 5, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "A wall of horned dinosaur skulls", about: "The copper-clad building sits on the shoreline of a vanished lake." }
  - { name: Utah State Capitol, is: landmark, area: Capitol Hill, at: [40.7774, -111.8882], fame: 4, minutes: 50, tags: [architecture], setting: indoor, price: 0, hours: "08:00-18:00",
      why: "Marble halls with gulls in the dome", about: "Cherry trees ring the lawn in early April." }
  - { name: Ensign Peak, is: hike, area: Capitol Hill, at: [40.7918, -111.8882], fame: 3, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "07:00-21:30", best: sunset, effort: moderate,
      why: "See the Great Salt Lake shine", about: "Brigham Young surveyed the valley from this knob in 1847." }
  - { name: Red Butte Garden, is: garden, area: East Bench, at: [40.7660, -111.8240], fame: 3, minutes: 90, tags: [nature], setting: outdoor, price: 2, hours: "09:00-17:00; Dec 24-Jan 1 off",
      why: "Borders that fade into oak scrub", about: "Daffodils cover the slopes in spring." }
  - { name: FamilySearch Library, is: activity, area: Downtown, at: [40.7703, -111.8943], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 0, hours: "Mo-Sa 09:00-18:00",
      why: "Find your great-grandparents", about: "Volunteers help anyone search the church's genealogical records." }
  - { name: This Is the Place Heritage Park, is: museum, area: East Bench, at: [40.7528, -111.8158], fame: 3, minutes: 140, tags: [history], setting: outdoor, price: 2, hours: "Apr-Oct Mo-Sa 10:00-17:00", kids: great,
      why: "Pull a handcart, pan for gold", about: "Costumed staff work in a village of relocated cabins." }
  - { name: Utah Museum of Fine Arts, is: gallery, area: East Bench, at: [40.7603, -111.8432], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Western landscapes and Pacific carving", about: "The university's collection fits comfortably into an hour." }
  - { name: Tracy Aviary, is: zoo, area: Liberty Wells, at: [40.7437, -111.8752], fame: 2, minutes: 80, tags: [animals], setting: outdoor, price: 2, hours: "09:00-16:00", kids: great,
      why: "Condors and pelicans in Liberty Park", about: "It has kept birds under these trees since 1938." }
  - { name: Silver Lake, is: nature, area: Brighton, at: [40.6035, -111.5845], fame: 3, minutes: 75, tags: [nature, animals], setting: outdoor, price: 1, hours: "Jun-Oct 07:00-20:00", kids: great,
      why: "A level boardwalk with moose", about: "Aspens round the alpine lake turn gold in late September." }
  - { name: Main Street, is: nightlife, area: Downtown, at: [40.7625, -111.8911], fame: 2, minutes: 70, tags: [nightlife], setting: mixed, price: 0, hours: "17:00-24:00", best: evening, kids: no,
      why: "Yes, you can get a drink", about: "Bars scan everyone's ID, and foreigners must show a passport." }
eateries:
  - { name: Red Iguana, area: Downtown, at: [40.7718, -111.9125], cuisine: [mexican], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00",
      why: "Ask for the sampler of moles" }
  - { name: Crown Burgers, area: Downtown, at: [40.7652, -111.8800], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 10:00-22:00", kids: great,
      why: "Pastrami piled on a cheeseburger" }
  - { name: The Copper Onion, area: Downtown, at: [40.7630, -111.8877], cuisine: [american], price: 3, serves: [lunch, dinner], hours: "11:30-21:30",
      why: "Stroganoff beside the art cinema" }
  - { name: Oasis Cafe, area: Downtown, at: [40.7660, -111.8765], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-14:30",
      why: "Brunch in a bookshop's courtyard" }
