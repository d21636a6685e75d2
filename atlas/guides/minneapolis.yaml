name: Minneapolis
aka: [Twin Cities]
depth: short
country: US
region: north-america
timeZone: America/Chicago
at: [44.9778, -93.2680]
categories: [city]
tagline: Flour mills, lakes and Prince
expect: >-
  Minneapolis grew around the Mississippi's one big waterfall, and spent its milling money on parks, theatres and art.
  Summer is lived on lakes and cycle paths. Winter is so cold that downtown is joined by enclosed footbridges, which leaves the pavements oddly quiet.
highlights: [A cherry on a giant spoon, The falls from the Stone Arch Bridge, A burger with the cheese inside]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [-5, -2, 5, 14, 21, 26, 29, 27, 23, 14, 5, -2]
  lowC: [-13, -11, -4, 3, 10, 16, 18, 17, 12, 5, -3, -9]
  rainDays: [5, 5, 6, 8, 10, 10, 8, 8, 7, 7, 5, 6]
closingDays: Dec 25 off; Nov 22-Nov 28 Th off
transport: { mode: taxi, kmh: 30, accessMinutes: 7, advice: "The Blue Line links downtown, Minnehaha, the airport and the mall. Use Uber or Lyft for the lakes and late at night." }
areas:
  - { name: Downtown, aka: [Mill District, North Loop], at: [44.9800, -93.2660], stay: true, about: "Towers, warehouses and the riverfront." }
  - { name: Loring Park, aka: [Whittier], at: [44.9660, -93.2830], about: "The museum district just to the south-west." }
  - { name: The Lakes, at: [44.9420, -93.3080], about: "Parkways and big wooden houses." }
  - { name: South Minneapolis, at: [44.9300, -93.2350], about: "Bungalow streets from Lake Street to the creek." }
  - { name: Bloomington, at: [44.8549, -93.2422], about: "The suburb beside the airport." }
  - { name: Chanhassen, at: [44.8617, -93.5606], about: "An outer suburb half an hour west." }
hubs:
  - { name: Minneapolis–Saint Paul Airport, is: airport, code: MSP, at: [44.8830, -93.2110], by: tram, minutes: 35, how: "The Blue Line serves both terminals and runs to Nicollet Mall." }
dishes:
  - { name: a Juicy Lucy, for: meal, about: "A burger sealed around molten cheese; wait before biting." }
  - { name: walleye, for: meal, about: "Mild lake fish, fried and often served with wild rice." }
  - { name: sambusa, for: snack, about: "The Somali community's spiced beef triangles." }
sights:
  - { name: Minneapolis Sculpture Garden, is: park, area: Loring Park, at: [44.9700, -93.2890], fame: 5, minutes: 55, tags: [art], setting: outdoor, price: 0, hours: "06:00-24:00", kids: great, everyDay: true,
      why: "Spoonbridge and a big blue cockerel", about: "Dozens of works stand on lawns and meadow with the skyline behind." }
  - { name: Minneapolis Institute of Art, aka: [Mia], is: gallery, area: Loring Park, at: [44.9586, -93.2742], fame: 5, minutes: 150, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00; Jul 4,Dec 24 off",
      why: "Rembrandt's Lucretia, free of charge", about: "The Asian wing includes a Chinese scholar's study and a mountain of jade." }
  - { name: Stone Arch Bridge, is: landmark, area: Downtown, at: [44.9807, -93.2560], fame: 5, minutes: 45, tags: [views, history], setting: outdoor, price: 0, hours: "06:00-24:00", best: sunset, everyDay: true,
      why: "Spray from St Anthony Falls", about: "A railway baron's curved viaduct of 1883 now carries walkers and bikes." }
  - { name: Mill City Museum, is: museum, area: Downtown, at: [44.9789, -93.2571], fame: 4, minutes: 100, tags: [history, science], setting: indoor, price: 2, hours: "Th-Su 10:00-16:00", kids: great,
      why: "A story told from a freight lift", about: "It is built into the burnt shell of what was the world's largest flour mill." }
  - { name: Minnehaha Falls, is: park, area: South Minneapolis, at: [44.9153, -93.2110], fame: 4, minutes: 75, tags: [nature], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great, everyDay: true,
      why: "A city waterfall that freezes solid", about: "Steps lead into the glen, where a path follows the creek to the Mississippi." }
  - { name: Walker Art Center, is: gallery, area: Loring Park, at: [44.9681, -93.2886], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "We-Su 10:00-17:00; Th 10:00-21:00",
      why: "Franz Marc's blue horses, and newer", about: "Displays rotate often, and Thursday evenings are free." }
  - { name: Paisley Park, is: museum, area: Chanhassen, at: [44.8617, -93.5606], fame: 4, minutes: 110, tags: [music], setting: indoor, price: 4, hours: "Th-Mo 10:00-16:30", book: required, kids: dull,
      why: "Prince's studios, as he left them", about: "Phones are locked in pouches for the tour." }
  - { name: Bde Maka Ska, is: park, area: The Lakes, at: [44.9480, -93.3065], fame: 4, minutes: 90, tags: [nature, sport], setting: outdoor, price: 0, hours: "06:00-22:00", everyDay: true,
      why: "Canoes in July, ice huts in January", about: "A five-kilometre path circles the largest of the Chain of Lakes." }
  - { name: Mall of America, is: shop, area: Bloomington, at: [44.8549, -93.2422], fame: 4, minutes: 180, tags: [shopping, adventure], setting: indoor, price: 0, hours: "Mo-Sa 10:00-21:00; Su 11:00-19:00", kids: great,
      why: "Roller coasters among 500 shops", about: "Minnesota charges no sales tax on clothes." }
  - { name: Guthrie Theater, is: viewpoint, area: Downtown, at: [44.9781, -93.2553], fame: 3, minutes: 35, tags: [architecture, views], setting: indoor, price: 0, hours: "Tu-Su 12:00-17:00",
      why: "A lobby that juts towards the river", about: "No ticket is needed for Jean Nouvel's Endless Bridge." }
  - { name: Midtown Global Market, is: market, area: South Minneapolis, at: [44.9490, -93.2605], fame: 2, minutes: 50, tags: [food, shopping], setting: indoor, price: 0, hours: "Mo-Sa 11:00-18:00",
      why: "Tamales and tagines in an old Sears", about: "Immigrant-run stalls take up the ground floor of the catalogue warehouse." }
  - { name: The Dakota, is: show, area: Downtown, at: [44.9738, -93.2750], fame: 3, minutes: 120, tags: [music, nightlife], setting: indoor, price: 3, hours: "Tu-Su 18:45-21:00", best: evening, book: advised, kids: dull,
      why: "Jazz and soul at supper tables", about: "Prince used to slip in to listen from the mezzanine." }
eateries:
  - { name: Matt's Bar, area: South Minneapolis, at: [44.9395, -93.2475], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "11:00-22:30", why: "Home of the Jucy Lucy, so spelt" }
  - { name: Spoon and Stable, area: Downtown, at: [44.9855, -93.2695], cuisine: [american], price: 4, serves: [dinner], hours: "17:00-21:30", book: required, why: "Midwestern produce in a 1906 stable" }
  - { name: Quang, area: Loring Park, at: [44.9530, -93.2777], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Mo 11:00-20:30", why: "Family-made pho on Eat Street" }
  - { name: Kramarczuk's, area: Downtown, at: [44.9877, -93.2567], cuisine: [ukrainian, deli], price: 2, serves: [lunch], hours: "Tu-Sa 11:00-16:00", why: "Sausages and varenyky on a tray" }
