name: Valparaíso
aka: [Valparaiso, Valpo]
depth: short
country: CL
region: latin-america
timeZone: America/Santiago
at: [-33.0425, -71.6275]
categories: [city]
tagline: Painted tin houses on forty hills
expect: >-
  A port that grew rich before the Panama Canal and has been peeling ever since, covered in murals and stitched together by stairs.
  Only some of the antique lifts run at any time. Muggings happen around the port and on empty stairways, so keep to busy hills and ride at night.
highlights: [Murals on Cerro Alegre, A creaking wooden lift, Neruda's view of the bay]
bestMonths: [1, 2, 3, 10, 11, 12]
nights: [1, 3]
climate:
  highC: [21, 21, 20, 18, 17, 15, 15, 15, 16, 17, 19, 20]
  lowC: [14, 14, 13, 12, 11, 10, 9, 9, 10, 11, 12, 13]
  rainDays: [0, 0, 0, 1, 4, 6, 5, 4, 2, 1, 1, 0]
closingDays: Jan 1,May 1,Sep 18,Sep 19,Dec 25 off
transport:
  mode: taxi
  kmh: 22
  accessMinutes: 8
  advice: "Keep coins for the lifts and trolleybuses. App cars save the climbs, and a coastal train runs from Puerto station to Viña del Mar."
  links: [[Cerro Alegre, The Port, walk, 15]]
areas:
  - { name: Cerro Alegre, aka: [Cerro Concepción], at: [-33.0425, -71.6275], stay: true, about: "Twin hills settled by British and German merchants." }
  - { name: The Port, at: [-33.0370, -71.6290], about: "Banks and docks on the narrow flat." }
  - { name: Cerro Bellavista, at: [-33.0510, -71.6230], about: "Residential slopes below Avenida Alemania." }
  - { name: Viña del Mar, at: [-33.0200, -71.5560], stay: true, about: "The tidy beach resort next door." }
hubs:
  - { name: Valparaíso bus terminal, is: coach, at: [-33.0472, -71.6060], by: taxi, minutes: 15, how: "Coaches from Santiago take under two hours; watch your bags outside." }
  - { name: Santiago Airport, is: airport, code: SCL, at: [-33.3970, -70.7940], by: car, minutes: 90, how: "Book a transfer along Route 68, or change to a coach at Pajaritos." }
dishes:
  - { name: chorrillana, for: meal, about: "A shared mound of chips, beef, onion and egg." }
  - { name: machas a la parmesana, for: meal, about: "Pink surf clams baked with cheese and white wine." }
  - { name: caldillo de congrio, for: meal, about: "The fish soup to which Neruda wrote an ode." }
sights:
  - { name: Alegre and Concepción murals, is: quarter, area: Cerro Alegre, at: [-33.0420, -71.6272], fame: 5, minutes: 120, tags: [art, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Hardly a wall or step left bare", about: "Take in Pasaje Gálvez, Templeman and the piano stairs on Beethoven." }
  - { name: La Sebastiana, is: museum, area: Cerro Bellavista, at: [-33.0535, -71.6225], fame: 5, minutes: 70, tags: [history, views, art], setting: indoor, price: 2, hours: "We-Su 10:00-18:00", effort: moderate,
      why: "Five narrow floors of a poet's finds", about: "Neruda kept a carousel horse in the sitting room and mixed the drinks himself." }
  - { name: Ascensor Reina Victoria, is: ride, area: Cerro Alegre, at: [-33.0440, -71.6262], fame: 4, minutes: 20, tags: [history, views], setting: mixed, price: 1, hours: "08:00-21:00", kids: great,
      why: "A 1902 lift with a slide at the top", about: "If it is under repair, try El Peral by the law courts." }
  - { name: Paseo Gervasoni, is: viewpoint, area: Cerro Alegre, at: [-33.0410, -71.6265], fame: 4, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Lights coming on around the bay", about: "This railed terrace hangs above the old financial street." }
  - { name: Palacio Baburizza, is: gallery, area: Cerro Alegre, at: [-33.0403, -71.6290], fame: 4, minutes: 60, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Seascapes in a nitrate king's villa", about: "The art nouveau house retains its marble shower." }
  - { name: Plaza Sotomayor, is: square, area: The Port, at: [-33.0385, -71.6288], fame: 4, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The navy's powder-blue palace", about: "The dead of the battle of Iquique lie beneath the monument." }
  - { name: Harbour boat from Muelle Prat, is: boat, area: The Port, at: [-33.0368, -71.6275], fame: 3, minutes: 45, tags: [views, animals], setting: outdoor, price: 1, hours: "10:30-17:30", kids: great,
      why: "Sea lions lounging by the warships", about: "Shared launches go when they are full." }
  - { name: Parque Cultural de Valparaíso, is: gallery, area: Cerro Bellavista, at: [-33.0462, -71.6275], fame: 3, minutes: 45, tags: [art, history], setting: mixed, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "A jail given over to rehearsals", about: "Families picnic in the former exercise yard." }
  - { name: National Maritime Museum, is: museum, area: The Port, at: [-33.0325, -71.6310], fame: 3, minutes: 70, tags: [history, views], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30",
      why: "Ship models above the cranes", about: "It honours Lord Cochrane from a terrace on Artillería hill, best reached by taxi." }
  - { name: Dissidents' Cemetery, is: landmark, area: Cerro Bellavista, at: [-33.0452, -71.6255], fame: 2, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "10:00-13:00,15:00-16:30", kids: dull,
      why: "Protestant graves far from home", about: "Sailors and traders barred from Catholic ground were buried here from 1825." }
  - { name: Fonck Museum, is: museum, area: Viña del Mar, at: [-33.0195, -71.5480], fame: 3, minutes: 60, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Sa 10:00-18:00; Su-Mo 10:00-14:00",
      why: "A real moai on the lawn", about: "Easter Island carvings are downstairs and stuffed wildlife above." }
  - { name: Viña del Mar seafront, is: beach, area: Viña del Mar, at: [-33.0100, -71.5550], fame: 3, minutes: 80, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Sand, pelicans and an old crane pier", about: "The water by Muelle Vergara is cold and too rough for bathing." }
eateries:
  - { name: J. Cruz, area: Cerro Bellavista, at: [-33.0462, -71.6222], cuisine: [chilean], price: 1, serves: [lunch, dinner], hours: "12:00-21:00", why: "Chorrillana down a scribbled alley" }
  - { name: Café Turri, area: Cerro Alegre, at: [-33.0411, -71.6267], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:30-22:00; Su 12:30-17:00", why: "Conger and clams on a high veranda" }
  - { name: Fauna, area: Cerro Alegre, at: [-33.0437, -71.6270], cuisine: [chilean], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-22:00", why: "Rockfish on a deck by the lift" }
  - { name: El Desayunador, area: Cerro Alegre, at: [-33.0435, -71.6285], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "09:00-17:00", why: "Eggs and avocado toast till late" }
