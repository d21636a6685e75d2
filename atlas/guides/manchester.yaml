name: Manchester
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [53.4800, -2.2430]
categories: [city]
tagline: Mills, music and two football clubs
expect: "The first industrial city mixes soot-red warehouses with new towers, and is better for a night out than for a pretty view. Most museums are free, and several shut on Mondays or Tuesdays. It rains often, and hotel prices jump for home matches and arena concerts."
highlights: [The Rylands reading room, A stadium tour in red or blue, Record shops in the Northern Quarter]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [7, 8, 10, 13, 16, 19, 21, 20, 18, 14, 10, 8]
  lowC: [2, 2, 3, 5, 8, 11, 13, 12, 10, 7, 4, 2]
  rainDays: [13, 11, 12, 11, 10, 11, 12, 12, 11, 14, 14, 14]
closingDays: Jan 1,Dec 25,Dec 26 off
transport: { mode: tram, kmh: 20, accessMinutes: 12, advice: "Touch a bank card on the platform reader before and after a tram ride. Yellow buses run constantly down Oxford Road.", links: [[Oxford Road, City centre, bus, 20]] }
areas:
  - { name: City centre, at: [53.4800, -2.2440], stay: true, about: "Victorian commerce from Castlefield to the Northern Quarter." }
  - { name: Oxford Road, at: [53.4640, -2.2320], about: "The university corridor running south." }
  - { name: The Quays, aka: [Salford Quays, Trafford], at: [53.4680, -2.2950], about: "The old docks of the Ship Canal." }
  - { name: Eastlands, at: [53.4831, -2.2004], about: "Sports grounds on a former colliery." }
hubs:
  - { name: Manchester Airport, is: airport, code: MAN, at: [53.3650, -2.2727], by: train, minutes: 40, how: "Trains reach Piccadilly in about 20 minutes." }
  - { name: Manchester Piccadilly, is: station, at: [53.4774, -2.2309], by: walk, minutes: 14, how: "Walk down the approach, or take a tram from underneath." }
dishes:
  - { name: Lancashire hotpot, for: meal, about: "Lamb and onion under sliced potato, with red cabbage." }
  - { name: rice and three, for: meal, about: "Three curries on one plate, from back-street cafés." }
  - { name: an Eccles cake, for: snack, about: "Flaky pastry packed with currants." }
sights:
  - { name: John Rylands Library, is: landmark, area: City centre, at: [53.4803, -2.2487], fame: 5, minutes: 50, tags: [architecture, history], setting: indoor, price: 0, hours: "We-Sa 10:00-17:00",
      why: "A library built like a cathedral", about: "A cotton magnate's widow raised it in red sandstone in the 1890s." }
  - { name: Old Trafford, is: stadium, area: The Quays, at: [53.4631, -2.2913], fame: 5, minutes: 120, tags: [sport], setting: mixed, price: 3, hours: "10:00-16:00", kids: great, book: required,
      why: "United's tunnel and trophy room", about: "Tours run on days without a home match." }
  - { name: Science and Industry Museum, is: museum, area: City centre, at: [53.4770, -2.2545], fame: 4, minutes: 110, tags: [science, history], setting: indoor, price: 0, hours: "10:00-17:00", kids: great,
      why: "Cotton machines at the first terminus", about: "It occupies the 1830 railway station, parts of which are under repair." }
  - { name: Manchester Art Gallery, is: gallery, area: City centre, at: [53.4788, -2.2415], fame: 4, minutes: 80, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00",
      why: "Pre-Raphaelites and smoggy Valettes", about: "Mill owners' purchases form the core of the collection." }
  - { name: Northern Quarter, is: quarter, area: City centre, at: [53.4828, -2.2355], fame: 4, minutes: 75, tags: [shopping, music, nightlife], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Vinyl, murals and Afflecks", about: "The old rag-trade streets are given over to independent shops and bars." }
  - { name: Manchester Museum, is: museum, area: Oxford Road, at: [53.4664, -2.2343], fame: 4, minutes: 100, tags: [science, history], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "A T. rex and live rare frogs", about: "The university's collection includes a gallery made with South Asian Mancunians." }
  - { name: National Football Museum, is: museum, area: City centre, at: [53.4857, -2.2420], fame: 3, minutes: 95, tags: [sport], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "The 1863 rules and a penalty spot", about: "Shirts and trophies fill a glass wedge by Victoria station." }
  - { name: Etihad Stadium, aka: [City of Manchester Stadium], is: stadium, area: Eastlands, at: [53.4831, -2.2004], fame: 3, minutes: 100, tags: [sport], setting: mixed, price: 3, hours: "10:00-16:00", kids: great, book: required,
      why: "Behind the scenes at City", about: "The route covers the round dressing room and the press theatre." }
  - { name: The Whitworth, is: gallery, area: Oxford Road, at: [53.4603, -2.2295], fame: 3, minutes: 70, tags: [art, nature], setting: mixed, price: 0, hours: "Tu-Su 10:00-17:00",
      why: "A gallery reaching into its park", about: "Textiles, watercolours and new work are shown among the plane trees." }
  - { name: Imperial War Museum North, is: museum, area: The Quays, at: [53.4697, -2.2988], fame: 3, minutes: 95, tags: [history, architecture], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Libeskind's shattered globe", about: "Films are thrown across every wall of the main hall at intervals." }
  - { name: People's History Museum, is: museum, area: City centre, at: [53.4814, -2.2530], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 0, hours: "We-Mo 10:00-17:00",
      why: "Peterloo, suffragettes and banners", about: "A pump house tells how Britons won the vote." }
  - { name: Castlefield, is: quarter, area: City centre, at: [53.4745, -2.2555], fame: 3, minutes: 45, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Canal basins under iron viaducts", about: "The Bridgewater Canal ends beside the site of the Roman fort." }
  - { name: Canal Street, aka: [Gay Village], is: nightlife, area: City centre, at: [53.4772, -2.2365], fame: 3, minutes: 80, tags: [nightlife], setting: mixed, price: 0, hours: "17:00-02:00", best: evening, kids: no,
      why: "The heart of the Gay Village", about: "Bars and cabarets line the Rochdale Canal." }
eateries:
  - { name: Mackie Mayor, area: City centre, at: [53.4855, -2.2348], cuisine: [food-hall], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 10:00-22:00; Su 10:00-18:00", kids: great,
      why: "Many kitchens in an 1858 meat market" }
  - { name: This & That, area: City centre, at: [53.4847, -2.2385], cuisine: [indian], price: 1, serves: [lunch], diets: [vegetarian, halal], hours: "11:30-16:00",
      why: "Rice and three down Soap Street" }
  - { name: Sam's Chop House, area: City centre, at: [53.4813, -2.2443], cuisine: [british], price: 3, serves: [lunch, dinner], hours: "12:00-21:00; Su 12:00-18:00",
      why: "Corned beef hash beside a bronze Lowry" }
  - { name: Bundobust Piccadilly, area: City centre, at: [53.4812, -2.2350], cuisine: [indian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-21:30; Su 12:00-20:00",
      why: "Gujarati snacks and craft beer" }
  - { name: Rudy's Ancoats, area: City centre, at: [53.4843, -2.2290], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00",
      why: "Neapolitan pizza among the mills" }
