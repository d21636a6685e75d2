name: Belgrade
aka: [Beograd, Belgrad]
depth: short
country: RS
region: europe
timeZone: Europe/Belgrade
at: [44.8165, 20.4600]
categories: [city]
tagline: Two rivers and very late nights
expect: >-
  Belgrade has been wrecked too often to be pretty, and makes up for it with taverns, river bars and a fortress park above the Sava and Danube.
  Portions are large and prices moderate. Smoking is still allowed in restaurants, traffic is heavy, and demonstrations sometimes close the centre.
highlights: [Sunset where the Sava meets the Danube, Gold mosaics in St Sava, Tavern bands in Skadarlija]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [5, 8, 13, 19, 24, 27, 30, 30, 24, 19, 12, 6]
  lowC: [-1, 0, 4, 9, 13, 17, 19, 19, 14, 9, 5, 1]
  rainDays: [8, 7, 7, 8, 9, 9, 7, 6, 7, 7, 7, 9]
closingDays: Jan 1,Jan 7 off
transport: { mode: bus, kmh: 16, accessMinutes: 11, advice: "City buses, trams and trolleybuses have been free since 2025. Order taxis by app rather than taking one from a tout." }
areas:
  - { name: Stari Grad, aka: [Dorćol], at: [44.8185, 20.4570], stay: true, about: "The old centre on the ridge behind the fortress." }
  - { name: Vračar, at: [44.7990, 20.4680], stay: true, about: "Residential streets and cafés around the great dome." }
  - { name: Zemun, at: [44.8460, 20.4110], about: "A former Habsburg border town on the Danube." }
  - { name: Čukarica, at: [44.7880, 20.4150], about: "Parkland up the Sava." }
hubs:
  - { name: Belgrade Nikola Tesla Airport, is: airport, code: BEG, at: [44.8195, 20.2915], by: taxi, minutes: 30, how: "Collect a fixed-price taxi voucher in arrivals, or take the A1 minibus to Slavija." }
  - { name: Belgrade Centre station, aka: [Prokop], is: station, at: [44.7935, 20.4540], by: bus, minutes: 25, how: "Despite the name it is three kilometres out, so take a bus or taxi." }
dishes:
  - { name: pljeskavica, for: meal, about: "A wide grilled patty with kajmak, a salty clotted cream." }
  - { name: gibanica, for: snack, diets: [vegetarian], about: "Crumpled filo baked with egg and white cheese." }
  - { name: rakija, for: drink, about: "Plum or quince brandy, sipped before the meal." }
sights:
  - { name: Belgrade Fortress, aka: [Kalemegdan], is: castle, area: Stari Grad, at: [44.8230, 20.4505], fame: 5, minutes: 120, tags: [history, views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Ramparts over the meeting of rivers", about: "Roman, Ottoman and Austrian walls enclose a park with chapels and old tanks." }
  - { name: Church of Saint Sava, is: church, area: Vračar, at: [44.7981, 20.4685], fame: 5, minutes: 50, tags: [religion, art, architecture], setting: indoor, price: 0, hours: "08:00-19:00",
      why: "A vast dome lined with gold mosaic", about: "Begun in 1935 and only lately finished, over a brightly painted crypt." }
  - { name: Skadarlija, is: nightlife, area: Stari Grad, at: [44.8177, 20.4645], fame: 4, minutes: 60, tags: [music, nightlife, food], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Table-side bands on rough cobbles", about: "The poets' tavern street of a century ago." }
  - { name: Knez Mihailova Street, is: quarter, area: Stari Grad, at: [44.8177, 20.4568], fame: 4, minutes: 45, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Buskers all the way to the fortress", about: "The main walking street is lined with merchants' houses of the 1870s." }
  - { name: National Museum of Serbia, is: museum, area: Stari Grad, at: [44.8168, 20.4598], fame: 4, minutes: 100, tags: [art, history], setting: indoor, price: 1, hours: "Tu,We,Fr,Su 10:00-18:00; Th,Sa 12:00-20:00",
      why: "Fish-faced idols and French paintings", about: "Three floors run from Lepenski Vir's boulders to the 20th century." }
  - { name: Nikola Tesla Museum, is: museum, area: Vračar, at: [44.8051, 20.4707], fame: 4, minutes: 60, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 10:00-20:00", kids: great,
      why: "Light a tube from a sparking coil", about: "Guided visits demonstrate the inventions and pass the sphere holding his ashes.", tip: "A move to larger premises is planned, so confirm the address and English tour times." }
  - { name: Museum of Yugoslavia, aka: [House of Flowers], is: museum, area: Vračar, at: [44.7868, 20.4518], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Tito's tomb and his birthday batons", about: "Gifts from citizens and world leaders surround the marshal's winter garden." }
  - { name: Gardoš and Zemun quay, aka: [Gardoš Tower], is: quarter, area: Zemun, at: [44.8483, 20.4097], fame: 4, minutes: 100, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Village lanes, swans and fish taverns", about: "Climb to the Hungarian tower of 1896, then walk down to the Danube." }
  - { name: Ada Ciganlija, is: park, area: Čukarica, at: [44.7880, 20.4080], fame: 3, minutes: 120, tags: [beach, nature, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The city's summer swimming lake", about: "A dammed arm of the Sava with shingle shores and bicycles for hire." }
  - { name: St Mark's Church, is: church, area: Stari Grad, at: [44.8103, 20.4684], fame: 3, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-19:00",
      why: "An emperor's tomb by Tašmajdan park", about: "A 1930s enlargement of the monastery church at Gračanica." }
  - { name: Princess Ljubica's Residence, is: palace, area: Stari Grad, at: [44.8172, 20.4524], fame: 2, minutes: 40, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-17:00; Su 10:00-14:00",
      why: "From divans to dining chairs", about: "Furnished rooms show Serbia turning from Istanbul towards Vienna." }
  - { name: Zeleni Venac Market, is: market, area: Stari Grad, at: [44.8133, 20.4573], fame: 2, minutes: 30, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-15:00", best: morning,
      why: "Peppers and kajmak under zigzag roofs", about: "A farmers' market in use since 1926." }
eateries:
  - { name: Tri Šešira, area: Stari Grad, at: [44.8178, 20.4643], cuisine: [serbian], price: 3, serves: [lunch, dinner], hours: "12:00-24:00", book: advised, why: "Grills and tamburitza since 1864" }
  - { name: Manufaktura, area: Stari Grad, at: [44.8181, 20.4540], cuisine: [serbian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", why: "Ajvar and cheeses under red umbrellas" }
  - { name: Šaran, area: Zemun, at: [44.8492, 20.4120], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:00; Mo 16:00-22:00", why: "River fish soup on the quay" }
  - { name: Pekara Trpković, area: Vračar, at: [44.8033, 20.4650], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "Mo-Sa 07:00-19:00", why: "Burek worth the pavement queue" }
