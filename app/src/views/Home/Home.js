import { QueryState, Screen } from 'src/components'
import { useArrangementQuery } from 'src/components/Groups/useArrangement'
import { CameraBrowser } from 'src/components/Home/CameraBrowser'
import { NoCameras } from 'src/components/Home/NoCameras'
import { useForgetLost } from 'src/components/Home/useForgetLost'

export default function Home() {
  const query = useArrangementQuery()
  useForgetLost(query.data)
  return (
    <Screen scroll={false} padded={false}>
      <QueryState query={query}>
        {(arrangement) =>
          arrangement.cameras.length ? (
            <CameraBrowser arrangement={arrangement} />
          ) : (
            <NoCameras />
          )
        }
      </QueryState>
    </Screen>
  )
}
